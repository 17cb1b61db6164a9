import { View } from 'react-native'
import { formatClock } from '@/lib/format'
import { ActionTile } from '@/ui/ActionTile'
import { useColors } from '@/ui/theme'
import type { TouchProps } from '@/ui/Touch'
import type { Sleep } from '../sleep'
import { useSleepLeft } from './useSleepLeft'

type Props = Pick<TouchProps, 'onPress' | 'style'>

export function SleepTile({ sleep, ...tile }: Props & { sleep?: Sleep }) {
  if (sleep) return <Countdown sleep={sleep} {...tile} />
  return <ActionTile icon="bedtime" title="Sleep" label="Sleep timer" {...tile} />
}

function Countdown({ sleep, ...tile }: Props & { sleep: Sleep }) {
  const { leftMs, share } = useSleepLeft(sleep)
  const { selection } = useColors()
  const fill = { width: `${share * 100}%`, backgroundColor: selection } as const
  return (
    <ActionTile
      active
      icon="bedtime"
      title={formatClock(leftMs)}
      label={`Sleep timer, ${formatClock(leftMs)} left`}
      backdrop={<View style={{ position: 'absolute', left: 0, top: 0, bottom: 0, ...fill }} />}
      {...tile}
    />
  )
}
