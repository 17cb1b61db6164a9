import { StyleSheet, View } from 'react-native'
import { useStore } from '@/lib/useStore'
import { Button } from '@/ui/Button'
import { Chip } from '@/ui/Chip'
import { haptics } from '@/ui/haptics'
import { IconButton } from '@/ui/IconButton'
import { useLayout } from '@/ui/layout'
import { Sheet } from '@/ui/Sheet'
import { SpeedSlider } from '../parts/SpeedSlider'
import { useSpeed } from '../parts/usePlayer'
import { playbackPrefs } from '../playbackPrefs'
import { player } from '../player'
import { formatSpeed, SPEED } from '../speed'
import { ChipRow, Figure, Scale, type SheetProps } from './parts'

const PRESETS = [0.8, 1, 1.2, 1.5, 2]
/** A narrower screen has one line only for four. */
const ALL_PRESETS_FROM_DP = 370

const choose = (speed: number) => () => {
  haptics.tick()
  player.setSpeed(speed)
}

export function SpeedSheet(sheet: SheetProps) {
  const speed = useSpeed()
  const defaultSpeed = useStore(playbackPrefs, (prefs) => prefs.defaultSpeed)
  const presets = useLayout().width < ALL_PRESETS_FROM_DP ? PRESETS.slice(1) : PRESETS
  return (
    <Sheet {...sheet} overline="Playback" title="Speed">
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          label="Slower"
          disabled={speed <= SPEED.min}
          onPress={choose(speed - SPEED.step)}
        />
        <Figure size={52}>{formatSpeed(speed)}</Figure>
        <IconButton
          icon="add"
          label="Faster"
          disabled={speed >= SPEED.max}
          onPress={choose(speed + SPEED.step)}
        />
      </View>
      <Scale from={formatSpeed(SPEED.min)} to={formatSpeed(SPEED.max)}>
        <SpeedSlider label="Speed" value={speed} onChange={player.setSpeed} />
      </Scale>
      <ChipRow role="radiogroup" aria-label="Common speeds">
        {presets.map((preset) => (
          <Chip
            key={preset}
            title={`${preset}×`}
            selected={preset === speed}
            onPress={choose(preset)}
          />
        ))}
      </ChipRow>
      <Button
        kind="plain"
        icon="restart-alt"
        title={`Reset to ${formatSpeed(defaultSpeed)}`}
        disabled={speed === defaultSpeed}
        onPress={choose(defaultSpeed)}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
})
