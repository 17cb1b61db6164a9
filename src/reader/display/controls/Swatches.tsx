import type { ReactNode } from 'react'
import { Text as NativeText, View } from 'react-native'
import { RadioGroup, type Choice, type Choosing } from '@/ui/RadioGroup'
import { Text } from '@/ui/Text'
import { themedStyles } from '@/ui/theme'
import { radius, space } from '@/ui/tokens'
import { faces } from '@/ui/typography'
import { withOpacity } from '../color'
import { HIGHLIGHTS, THEMES } from '../readerColors'
import { usePref } from './usePref'

function Swatches<Value>(props: Choosing<Value, Choice<Value> & { picture: ReactNode }>) {
  const styles = useStyles()
  return (
    <RadioGroup {...props} style={styles.row} optionStyle={styles.target}>
      {({ title, picture }, chosen) => (
        <>
          <View aria-hidden style={[styles.ring, chosen && styles.chosen]}>
            <View style={styles.swatch}>{picture}</View>
          </View>
          <Text
            variant={chosen ? 'label' : 'small'}
            color={chosen ? 'accentText' : 'secondary'}
            fitted
          >
            {title}
          </Text>
        </>
      )}
    </RadioGroup>
  )
}

interface PatchProps {
  page: string
  ink: string
  letters?: string
  highlight?: string
}

function Patch({ page, ink, letters = 'Aa', highlight }: PatchProps) {
  const styles = useStyles()
  return (
    <View style={[styles.patch, { backgroundColor: page }]}>
      <View style={[styles.patch, { backgroundColor: highlight }]}>
        <NativeText allowFontScaling={false} style={[styles.letters, { color: ink }]}>
          {letters}
        </NativeText>
      </View>
    </View>
  )
}

const THEME_OPTIONS = [
  { value: 'light' as const, title: 'Light', picture: <Patch {...THEMES.light} /> },
  { value: 'sepia' as const, title: 'Sepia', picture: <Patch {...THEMES.sepia} /> },
  { value: 'dark' as const, title: 'Dark', picture: <Patch {...THEMES.dark} /> },
  {
    value: 'system' as const,
    title: 'System',
    picture: (
      <>
        <Patch {...THEMES.light} letters="A" />
        <Patch {...THEMES.dark} letters="a" />
      </>
    ),
  },
]

export function ThemeSwatches() {
  const [value, set] = usePref('theme')
  return <Swatches label="Page colour" options={THEME_OPTIONS} value={value} onChange={set} />
}

const HIGHLIGHT_OPTIONS = Object.entries(HIGHLIGHTS).map(([value, { hue }]) => ({
  value: value as keyof typeof HIGHLIGHTS,
  title: value[0].toUpperCase() + value.slice(1),
  picture: <Patch {...THEMES.light} highlight={withOpacity(hue, 0.5)} />,
}))

export function HighlightSwatches() {
  const [value, set] = usePref('highlightColor')
  return (
    <Swatches label="Highlight colour" options={HIGHLIGHT_OPTIONS} value={value} onChange={set} />
  )
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', gap: space.xs, padding: space.md, paddingBottom: space.sm },
  target: { flex: 1, alignItems: 'center', gap: 2 },
  ring: {
    alignSelf: 'stretch',
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.tile,
  },
  chosen: { borderColor: colors.accent },
  swatch: {
    height: 44,
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.cover,
  },
  patch: { flex: 1, justifyContent: 'center' },
  letters: { fontFamily: faces.serif, fontSize: 17, textAlign: 'center' },
}))
