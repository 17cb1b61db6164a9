import { useState } from 'react'
import { formatClock } from '@/lib/format'
import { useStore } from '@/lib/useStore'
import { Button } from '@/ui/Button'
import { Chip } from '@/ui/Chip'
import { haptics } from '@/ui/haptics'
import { Sheet } from '@/ui/Sheet'
import { Slider } from '@/ui/Slider'
import { Text } from '@/ui/Text'
import { showToast } from '@/ui/toast'
import { useSleepLeft } from '../parts/useSleepLeft'
import { playbackPrefs } from '../playbackPrefs'
import { player } from '../player'
import { EXTENSION_MINUTES, SLEEP_MINUTES, type Sleep, type SleepChoice } from '../sleep'
import { ChipRow, Figure, Scale, type SheetProps } from './parts'

const PRESET_MINUTES = [5, 15, 30, 45, 60]
const EXTRA_MINUTES = [5, 10, 15]

export function SleepSheet({ sleep, ...sheet }: SheetProps & { sleep?: Sleep }) {
  const shakes = useStore(playbackPrefs, (prefs) => prefs.shakeToExtend)
  // The sheet keeps its face while it slides away.
  const [running, setRunning] = useState(sleep)
  if (sheet.open && running !== sleep) setRunning(sleep)

  function choose(choice: SleepChoice) {
    haptics.medium()
    player.setSleep(choice)
    sheet.onClose()
  }

  return (
    <Sheet {...sheet} overline="Player" title="Sleep timer" maxHeight={0.8}>
      {running ? <Running sleep={running} choose={choose} /> : <Choices choose={choose} />}
      {shakes && (
        <Text variant="small" color="secondary" centered>
          Shake the phone to add {EXTENSION_MINUTES} minutes
        </Text>
      )}
    </Sheet>
  )
}

function Choices({ choose }: { choose(choice: SleepChoice): void }) {
  const [minutes, setMinutes] = useState(30)
  return (
    <>
      <ChipRow>
        {PRESET_MINUTES.map((preset) => (
          <Chip key={preset} title={`${preset} min`} onPress={() => choose(preset)} />
        ))}
        <Chip gold icon="menu-book" title="End of chapter" onPress={() => choose('chapterEnd')} />
      </ChipRow>
      <Scale from={`${SLEEP_MINUTES.min} min`} to={`${SLEEP_MINUTES.max} min`}>
        <Slider
          {...SLEEP_MINUTES}
          label="Minutes"
          value={minutes}
          describe={(value) => `${value} minutes`}
          onChange={(value) => {
            haptics.tick()
            setMinutes(value)
          }}
        />
      </Scale>
      <Button title={`Start · ${minutes} min`} onPress={() => choose(minutes)} />
    </>
  )
}

function extend(minutes: number) {
  if (player.extendSleep(minutes)) haptics.medium()
  else showToast({ message: `The timer runs for ${SLEEP_MINUTES.max} minutes at most` })
}

function Running({ sleep, choose }: { sleep: Sleep; choose(choice: SleepChoice): void }) {
  const { leftMs, endsAt } = useSleepLeft(sleep)
  const time = new Date(endsAt).toLocaleTimeString([], { hour: 'numeric', minute: '2-digit' })
  return (
    <>
      <Figure size={leftMs < 3_600_000 ? 68 : 52}>{formatClock(leftMs)}</Figure>
      <Text variant="detail" color="secondary" centered>
        Pausing at{' '}
        <Text variant="control">{sleep.mode === 'timed' ? time : 'the end of the chapter'}</Text>
      </Text>
      <ChipRow>
        {EXTRA_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            title={`+${minutes}`}
            label={`Add ${minutes} minutes`}
            onPress={() => extend(minutes)}
          />
        ))}
      </ChipRow>
      <Button kind="danger" icon="timer-off" title="Cancel timer" onPress={() => choose('off')} />
    </>
  )
}
