import { useStore } from '@/lib/useStore'
import { Button } from '@/ui/Button'
import { IconButton } from '@/ui/IconButton'
import type { Reader } from '../createReader'
import { FloatingPill } from './FloatingPill'

export function WayBack({ reader }: { reader: Reader }) {
  if (useStore(reader.waysBack).length === 0) return null
  return (
    <FloatingPill>
      <Button kind="plain" icon="undo" title="Back to where you were" onPress={reader.goBack} />
      <IconButton
        bare
        icon="close"
        size={18}
        color="secondary"
        label="Stay here"
        onPress={reader.stay}
      />
    </FloatingPill>
  )
}
