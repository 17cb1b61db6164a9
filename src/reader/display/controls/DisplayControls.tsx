import { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Group } from '@/ui/Group'
import { Segments } from '@/ui/Segments'
import { space } from '@/ui/tokens'
import { FontChoices } from './FontChoices'
import { PrefSegments, PrefSlider, PrefSwitch, SizeStepper } from './PrefRows'
import { Presets, ResetButton } from './Presets'
import { HighlightSwatches, ThemeSwatches } from './Swatches'

const percent = (value: number) => `${value}%`
const extra = (em: number) => (em === 0 ? 'Normal' : `+${Math.round(em * 100)}%`)

const TextControls = () => (
  <Group>
    <ThemeSwatches />
    <SizeStepper />
    <Presets />
    <FontChoices />
    <PrefSwitch
      name="heavier"
      title="Heavier text"
      help="Thickens every letter. Bold stays bolder."
    />
  </Group>
)

const SpacingControls = () => (
  <Group>
    <PrefSlider name="lineSpacing" title="Line spacing" describe={(times) => times.toFixed(1)} />
    <PrefSlider name="letterSpacingEm" title="Letter spacing" describe={extra} />
    <PrefSlider name="wordSpacingEm" title="Word spacing" describe={extra} />
    <PrefSlider
      name="paragraphSpacingEm"
      title="Paragraph spacing"
      describe={(em) => (em === 0 ? 'Indent' : percent(em * 100))}
    />
    <PrefSegments
      name="align"
      title="Alignment"
      help="Justified text is hyphenated."
      options={[
        { value: 'left', title: 'Left' },
        { value: 'justify', title: 'Justified' },
      ]}
    />
  </Group>
)

const PageControls = () => (
  <Group>
    <PrefSegments
      name="flow"
      title="Layout"
      options={[
        { value: 'scroll', title: 'Scrolling' },
        { value: 'pages', title: 'Pages' },
      ]}
    />
    <PrefSlider name="marginPercent" title="Margins" describe={percent} />
    <PrefSlider
      name="dimPercent"
      title="Dimming"
      describe={(dim) => (dim ? percent(dim) : 'Off')}
    />
    <PrefSwitch
      name="publisherStyle"
      title="Publisher’s style"
      help="The book’s own fonts, spacing and colours."
    />
  </Group>
)

const HighlightControls = () => (
  <Group>
    <HighlightSwatches />
    <PrefSegments
      name="highlightStyle"
      title="Spoken sentence"
      options={[
        { value: 'fill', title: 'Fill' },
        { value: 'underline', title: 'Underline' },
        { value: 'both', title: 'Both' },
      ]}
    />
    <PrefSwitch name="markWords" title="Mark each word" help="Where the word times are known." />
    <PrefSwitch name="focus" title="Focus" help="Fades all but the spoken sentence." />
  </Group>
)

const PARTS = [
  { title: 'Text', Controls: TextControls },
  { title: 'Spacing', Controls: SpacingControls },
  { title: 'Page', Controls: PageControls },
  { title: 'Highlight', Controls: HighlightControls },
]
const PART_OPTIONS = PARTS.map((part) => ({ title: part.title, value: part }))

/** Every display setting, in four parts so that the text stays in view. It fills its parent. */
export function DisplayControls() {
  const [part, setPart] = useState(PARTS[0])
  const paddingBottom = useSafeAreaInsets().bottom + space.lg
  return (
    <View style={styles.controls}>
      <Segments label="Kind of setting" options={PART_OPTIONS} value={part} onChange={setPart} />
      <ScrollView key={part.title} contentContainerStyle={{ gap: space.sm, paddingBottom }}>
        <part.Controls />
        <ResetButton />
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({ controls: { flex: 1, gap: space.md } })
