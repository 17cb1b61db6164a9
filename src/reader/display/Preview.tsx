import { Fragment } from 'react'
import { ScrollView, StyleSheet, Text, type TextStyle } from 'react-native'
import { useStore } from '@/lib/useStore'
import { radius, space } from '@/ui/tokens'
import { useChosenFont } from './fonts/useChosenFont'
import { useTextFace } from './fonts/useTextFace'
import { DEFAULT_PREFS } from './prefs'
import { readerPrefs } from './readerPrefs'
import { useReaderColors } from './useReaderColors'

/** Android's text has no indent of its own. */
const INDENT = '\u2003\u2002'

/** A few lines as the reader would set them, with a sentence being spoken. */
export function Preview() {
  const saved = useStore(readerPrefs)
  const { sizePt, marginPercent, highlightStyle, markWords, focus } = saved
  const type = saved.publisherStyle ? DEFAULT_PREFS : saved
  const colors = useReaderColors()
  const fontFamily = useTextFace(useChosenFont())
  const ink = focus ? colors.unspoken : colors.ink

  const thickened = (color: string): TextStyle => ({
    color,
    ...(type.heavier && {
      textShadowColor: color,
      textShadowRadius: 0.5,
      textShadowOffset: { width: 0.5, height: 0 },
    }),
  })
  const paragraph: TextStyle = {
    ...thickened(ink),
    fontFamily,
    fontSize: sizePt,
    lineHeight: sizePt * type.lineSpacing,
    letterSpacing: sizePt * type.letterSpacingEm,
    textAlign: type.align,
    marginBottom: sizePt * type.paragraphSpacingEm,
  }
  const spoken: TextStyle = {
    ...thickened(colors.ink),
    backgroundColor: highlightStyle === 'underline' ? undefined : colors.spoken,
    textDecorationLine: highlightStyle === 'fill' ? 'none' : 'underline',
    textDecorationColor: colors.underline,
  }
  const word = markWords && {
    backgroundColor: highlightStyle === 'underline' ? colors.spoken : colors.spokenTwice,
  }

  // The app's text has no word spacing, so each space is widened by itself.
  const wideSpace = { letterSpacing: sizePt * (type.letterSpacingEm + type.wordSpacingEm) }
  const spaced = (text: string) =>
    text.split(' ').map((piece, index) => (
      <Fragment key={index}>
        {index > 0 && <Text style={wideSpace}> </Text>}
        {piece}
      </Fragment>
    ))

  return (
    <ScrollView
      role="figure"
      aria-label="Preview"
      tabIndex={0}
      style={[styles.page, { backgroundColor: colors.page, borderColor: colors.border }]}
      contentContainerStyle={{ paddingTop: space.md, paddingHorizontal: `${marginPercent}%` }}
    >
      <Text allowFontScaling={false} style={paragraph}>
        {spaced('The lamp was lit. ')}
        <Text style={spoken}>
          {spaced('She opened the ')}
          <Text style={word}>book</Text>
          {spaced(' and listened.')}
        </Text>
      </Text>
      <Text allowFontScaling={false} style={paragraph}>
        {type.paragraphSpacingEm === 0 && INDENT}
        {spaced('By and by the quiet voice and the printed page kept pace with one another.')}
      </Text>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, borderRadius: radius.card, borderWidth: 1 },
})
