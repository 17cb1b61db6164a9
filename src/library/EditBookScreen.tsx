import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/ui/Button'
import { Cover, hueOf } from '@/ui/Cover'
import { Field } from '@/ui/Field'
import { Notice } from '@/ui/Notice'
import { Screen } from '@/ui/Screen'
import { space } from '@/ui/tokens'
import { useAction } from '@/ui/useAction'
import { useSavingForm } from '@/ui/useSavingForm'
import { useCoverUri } from './BookCover'
import { editBook } from './editBook'
import { pickCover } from './pickCover'
import { withRouteBook } from './withRouteBook'

export const EditBookScreen = withRouteBook(function EditBook({ book }) {
  const [title, setTitle] = useState(book.title)
  const [author, setAuthor] = useState(book.author)
  const [picked, setPicked] = useState<{ bytes: Uint8Array; uri: string } | null>()
  const storedUri = useCoverUri(book)
  const uri = picked === undefined ? storedUri : picked?.uri

  const choose = useAction(async () => setPicked((await pickCover()) ?? picked))
  const changed = title !== book.title || author !== book.author || picked !== undefined
  const save = useSavingForm(changed, () =>
    editBook(book.id, { title, author, cover: picked && picked.bytes }),
  )
  const failure = save.failure ?? choose.failure
  const untitled = title.trim() === ''

  return (
    <Screen
      title="Edit metadata"
      leave="close"
      actions={<Button title="Save" busy={save.busy} disabled={untitled} onPress={save.run} />}
    >
      {failure && <Notice message={failure.message} detail={failure.detail} />}
      <View style={styles.cover}>
        <Cover title={title} hue={hueOf(book.id)} size={120} source={uri ? { uri } : undefined} />
        <View style={styles.coverActions}>
          <Button kind="outlined" icon="image" title="Choose cover" onPress={choose.run} />
          {uri ? (
            <Button kind="plain" title="Remove cover" onPress={() => setPicked(null)} />
          ) : null}
        </View>
      </View>
      <Field
        label="Title"
        value={title}
        onChangeText={setTitle}
        error={untitled ? 'A book needs a title' : undefined}
      />
      <Field label="Author" value={author} onChangeText={setAuthor} />
    </Screen>
  )
})

const styles = StyleSheet.create({
  cover: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingVertical: space.sm },
  coverActions: { flexShrink: 1, gap: space.sm },
})
