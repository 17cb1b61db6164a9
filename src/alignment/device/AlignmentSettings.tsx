import { inBackground } from '@/lib/failure'
import { useStore } from '@/lib/useStore'
import { SwitchRow } from '@/ui/SwitchRow'
import { alignmentSettings } from './settings'

export function AlignmentSettings() {
  const { automatic } = useStore(alignmentSettings)
  return (
    <SwitchRow
      icon="graphic-eq"
      title="Align books automatically"
      help="Matches a newly attached EPUB to its audio, on this device"
      value={automatic}
      onChange={(value) => inBackground(alignmentSettings.update({ automatic: value }))}
    />
  )
}
