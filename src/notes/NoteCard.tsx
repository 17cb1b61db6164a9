import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatClock } from '@/lib/format'
import { Card } from '@/ui/Card'
import { IconButton } from '@/ui/IconButton'
import { Pill } from '@/ui/Pill'
import { Text } from '@/ui/Text'
import { space } from '@/ui/tokens'
import { Touch } from '@/ui/Touch'
import { editNote, hearNote, openNote } from './capture'
import type { Note } from './notes'
import { Quote } from './Quote'

export const NoteCard = memo(function NoteCard(props: { note: Note; bookTitle?: string }) {
  const { note, bookTitle } = props
  const time = note.audioMs === undefined ? undefined : formatClock(note.audioMs)
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Text variant="label" color="secondary" numberOfLines={1} style={styles.book}>
          {bookTitle}
        </Text>
        {time && (
          <Touch label={`Listen from ${time}`} onPress={() => hearNote(note)} style={styles.time}>
            <Pill mono title={time} />
          </Touch>
        )}
        <IconButton
          bare
          icon="edit"
          size={18}
          color="secondary"
          label="Edit note"
          onPress={() => editNote(note)}
        />
      </View>
      <Touch onPress={() => openNote(note)} style={styles.content}>
        <Quote note={note} numberOfLines={4} />
        {note.body ? <Text numberOfLines={6}>{note.body}</Text> : null}
        {!note.body && !note.quote && <Text color="secondary">A marked moment</Text>}
      </Touch>
    </Card>
  )
})

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, marginBottom: space.sm },
  top: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg },
  book: { flex: 1, marginRight: space.sm },
  time: { alignSelf: 'stretch', justifyContent: 'center' },
  content: { minHeight: 48, gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
})
