import { Redirect } from 'expo-router'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { AskAi } from '@/ai/AskAi'
import { startCard } from '@/flashcards/capture'
import { asFailure, type Failure } from '@/lib/failure'
import { formatClock } from '@/lib/format'
import { routes } from '@/lib/routes'
import { books } from '@/library/books'
import { Button } from '@/ui/Button'
import { confirm } from '@/ui/confirm'
import { Field } from '@/ui/Field'
import { Notice } from '@/ui/Notice'
import { Pill } from '@/ui/Pill'
import { Screen } from '@/ui/Screen'
import { showToast } from '@/ui/toast'
import { space } from '@/ui/tokens'
import { useAction } from '@/ui/useAction'
import { useSavingForm } from '@/ui/useSavingForm'
import { editedNote } from './capture'
import { keyOfNote, notes, type Note } from './notes'
import { Quote } from './Quote'

export function NoteEditorScreen() {
  const [note] = useState(editedNote.get)
  // Taken once, or a browser's Forward would open it again as it was before the editing.
  useEffect(() => editedNote.set(undefined), [])
  return note ? <NoteEditor note={note} /> : <Redirect href={routes.notes} />
}

function NoteEditor({ note }: { note: Note }) {
  const [body, setBody] = useState(note.body)
  const [unstored, setUnstored] = useState<Failure>()

  const store = (body: string) =>
    notes.save({
      ...(notes.get(keyOfNote(note)) ?? note),
      body,
      updatedAt: new Date().toISOString(),
    })

  // Each change is stored as it is typed, so neither leaving nor a kill loses it.
  function write(text: string) {
    setBody(text)
    store(text).then(
      () => setUnstored(undefined),
      (error) => setUnstored(asFailure(error)),
    )
  }

  const save = useSavingForm(unstored !== undefined, async () => {
    await store(body)
    showToast({ message: 'Note saved' })
  })
  const remove = useAction(async () => {
    const question = { title: 'Delete this note?', detail: 'Flashcards made from it stay.' }
    if (!(await confirm({ ...question, action: 'Delete', danger: true }))) return
    await notes.remove(keyOfNote(note))
    save.leave()
  })
  const failure = unstored ?? save.failure ?? remove.failure

  return (
    <Screen
      title="Note"
      overline={books.get(note.bookId)?.title}
      leave="close"
      actions={<Button title="Save" busy={save.busy} onPress={save.run} />}
    >
      {failure && <Notice message={failure.message} detail={failure.detail} />}
      <Quote note={note} numberOfLines={12} />
      {note.audioMs !== undefined && (
        <View style={styles.time}>
          <Pill mono tone="gold" icon="headphones" title={formatClock(note.audioMs)} />
        </View>
      )}
      <Field
        label="Your note"
        multiline
        autoFocus={note.body === ''}
        value={body}
        onChangeText={write}
        style={styles.body}
      />
      <AskAi
        material={{ quote: note.quote, body }}
        onAdd={(answer) => write([body.trimEnd(), answer].filter(Boolean).join('\n\n'))}
      />
      <Button
        kind="outlined"
        icon="style"
        title="Make a flashcard"
        onPress={() => startCard({ bookId: note.bookId, noteId: note.id, quote: note.quote, body })}
      />
      <Button kind="danger" icon="delete-outline" title="Delete" onPress={remove.run} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  time: { flexDirection: 'row', marginVertical: space.xs },
  body: { minHeight: 180 },
})
