import { haptics } from '@/ui/haptics'
import { Slider } from '@/ui/Slider'
import { SPEED } from '../speed'

interface Props {
  label: string
  value: number
  onChange(speed: number): void
}

export function SpeedSlider({ onChange, ...slider }: Props) {
  return (
    <Slider
      {...SPEED}
      {...slider}
      describe={(speed) => `${speed.toFixed(1)} times`}
      onChange={(speed) => {
        haptics.tick()
        onChange(speed)
      }}
    />
  )
}
