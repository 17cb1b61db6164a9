import { useWindowDimensions } from 'react-native'
import { clamp } from '@/lib/numbers'
import { Sheet } from '@/ui/Sheet'
import { DisplayControls } from './controls/DisplayControls'

/** Enough for colours, size and presets. The rest of the screen shows each change. */
const HEIGHT_DP = 420

export function DisplaySheet(props: { open: boolean; onClose(): void }) {
  const share = clamp(HEIGHT_DP / useWindowDimensions().height, 0.45, 0.75)
  return (
    <Sheet {...props} overline="Reader" title="Display" scrim={false} height={share}>
      <DisplayControls />
    </Sheet>
  )
}
