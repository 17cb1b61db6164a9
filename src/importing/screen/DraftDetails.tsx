import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatBytes, formatCount, formatLength } from '@/lib/format'
import { Button } from '@/ui/Button'
import { Card } from '@/ui/Card'
import { Cover, hueOf } from '@/ui/Cover'
import { Field } from '@/ui/Field'
import { IconButton } from '@/ui/IconButton'
import { Text } from '@/ui/Text'
import { space } from '@/ui/tokens'
import { bytesOf, durationOf, type Draft } from '../draft'
import { pictureUri } from '../imageType'
import type { ImportSession } from '../importSession'

const COVER_DP = 112

interface Props {
  session: ImportSession
  draft: Draft
  chapterCount: number
}

export function DraftDetails({ session, draft, chapterCount }: Props) {
  const { title, author, cover, files } = draft
  const source = useMemo(() => cover && { uri: pictureUri(cover) }, [cover])
  return (
    <Card>
      <View style={styles.top}>
        <Cover title={title} hue={hueOf(String(bytesOf(files)))} size={COVER_DP} source={source} />
        <View style={styles.facts}>
          <Text variant="mono">{formatLength(durationOf(files))}</Text>
          <Text variant="mono" color="secondary">
            {formatCount(chapterCount, 'chapter')}
          </Text>
          <Text variant="mono" color="secondary">
            {formatBytes(bytesOf(files))}
          </Text>
          <View style={styles.actions}>
            <Button
              kind="outlined"
              title={cover ? 'Change' : 'Add cover'}
              label={cover ? 'Change cover' : undefined}
              onPress={session.chooseCover}
            />
            {cover && (
              <IconButton
                bare
                icon="hide-image"
                color="secondary"
                label="Remove cover"
                onPress={() => session.edit({ cover: undefined })}
              />
            )}
          </View>
        </View>
      </View>
      <Field
        label="Title"
        value={title}
        error={title.trim() ? undefined : 'Give the book a title'}
        onChangeText={(text) => session.edit({ title: text })}
      />
      <Field
        label="Author"
        value={author}
        onChangeText={(text) => session.edit({ author: text })}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', gap: space.md },
  facts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginTop: 'auto' },
})
