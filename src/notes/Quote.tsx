import { View } from 'react-native'
import { useQuoteFont } from '@/reader/display/useQuoteFont'
import { Text } from '@/ui/Text'
import { useColors } from '@/ui/theme'
import { space } from '@/ui/tokens'
import { hasLostPassage, type Note } from './notes'

export function Quote({ note, numberOfLines }: { note: Note; numberOfLines?: number }) {
  const font = useQuoteFont()
  const { gold } = useColors()
  if (!note.quote) return null
  return (
    <View
      style={{ gap: space.xs, paddingLeft: space.md, borderLeftWidth: 2, borderLeftColor: gold }}
    >
      <Text variant="quote" numberOfLines={numberOfLines} style={font}>
        {note.quote}
      </Text>
      {hasLostPassage(note) && (
        <Text variant="small" color="secondary">
          This passage is not in the book’s present EPUB.
        </Text>
      )}
    </View>
  )
}
