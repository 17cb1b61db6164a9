import { StyleSheet, View } from 'react-native'
import { haptics } from '@/ui/haptics'
import { IconButton } from '@/ui/IconButton'
import { Row } from '@/ui/Row'
import { Segments } from '@/ui/Segments'
import { Slider } from '@/ui/Slider'
import { SwitchRow } from '@/ui/SwitchRow'
import { Text } from '@/ui/Text'
import { space } from '@/ui/tokens'
import { RANGES, type Measure, type ReaderPrefs } from '../prefs'
import { usePref } from './usePref'

interface SliderProps {
  name: Measure
  title: string
  describe(value: number): string
}

export function PrefSlider({ name, title, describe }: SliderProps) {
  const [value, set] = usePref(name)
  return (
    <View style={styles.slider}>
      <View style={styles.line} aria-hidden>
        <Text style={styles.title}>{title}</Text>
        <Text variant="mono" color="secondary">
          {describe(value)}
        </Text>
      </View>
      <Slider label={title} value={value} onChange={set} describe={describe} {...RANGES[name]} />
    </View>
  )
}

interface SwitchProps {
  name: 'heavier' | 'publisherStyle' | 'markWords' | 'focus'
  title: string
  help: string
}

export function PrefSwitch({ name, ...words }: SwitchProps) {
  const [value, set] = usePref(name)
  return <SwitchRow {...words} value={value} onChange={set} />
}

interface SegmentsProps<Name extends keyof ReaderPrefs> {
  name: Name
  title: string
  help?: string
  options: { value: ReaderPrefs[Name]; title: string }[]
}

export function PrefSegments<Name extends keyof ReaderPrefs>(props: SegmentsProps<Name>) {
  const { name, title, help, options } = props
  const [value, set] = usePref(name)
  return (
    <Row title={title} help={help}>
      <Segments label={title} options={options} value={value} onChange={set} />
    </Row>
  )
}

export function SizeStepper() {
  const [sizePt, set] = usePref('sizePt')
  const { min, max, step } = RANGES.sizePt
  const stepBy = (change: number) => () => {
    haptics.tick()
    set(sizePt + change)
  }
  return (
    <View style={[styles.line, styles.stepper]}>
      <Text style={styles.title}>Size</Text>
      <IconButton
        icon="text-decrease"
        label="Smaller text"
        disabled={sizePt <= min}
        onPress={stepBy(-step)}
      />
      <Text variant="mono" aria-live="polite">{`${sizePt} pt`}</Text>
      <IconButton
        icon="text-increase"
        label="Larger text"
        disabled={sizePt >= max}
        onPress={stepBy(step)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
  slider: { paddingHorizontal: space.lg, paddingTop: space.md },
  stepper: { paddingLeft: space.lg, paddingRight: space.md, paddingVertical: space.xs },
})
