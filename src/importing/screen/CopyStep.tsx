import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { router } from 'expo-router'
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatBytes } from '@/lib/format'
import { clamp } from '@/lib/numbers'
import { routes } from '@/lib/routes'
import { Button } from '@/ui/Button'
import { Card } from '@/ui/Card'
import { Group } from '@/ui/Group'
import { Notice } from '@/ui/Notice'
import { ProgressBar } from '@/ui/ProgressBar'
import { Screen } from '@/ui/Screen'
import { Text } from '@/ui/Text'
import { space } from '@/ui/tokens'
import { bytesOf, type Draft } from '../draft'
import type { Duplicate, ImportSession } from '../importSession'

const SHOWN_FILES = 6
const KEEP_AWAKE_TAG = 'import'

interface Props {
  session: ImportSession
  draft: Draft
  /** Bytes copied. */
  done: number
  duplicate?: Duplicate
}

/** The file being copied and its neighbours, each with its share done. */
function filesAround({ files }: Draft, done: number) {
  let start = 0
  const all = files.map(({ picked }, index) => {
    const fraction = clamp((done - start) / picked.size, 0, 1)
    start += picked.size
    return { index, picked, fraction }
  })
  const finished = all.filter(({ fraction }) => fraction === 1).length
  const first = clamp(finished - 1, 0, Math.max(0, all.length - SHOWN_FILES))
  return all.slice(first, first + SHOWN_FILES)
}

export function CopyStep({ session, draft, done, duplicate }: Props) {
  const total = bytesOf(draft.files)

  // A phone that locks suspends the copy. A device that refuses to stay awake is no failure.
  useEffect(() => {
    const awake = Promise.allSettled([activateKeepAwakeAsync(KEEP_AWAKE_TAG)])
    return () => void Promise.allSettled([awake.then(() => deactivateKeepAwake(KEEP_AWAKE_TAG))])
  }, [])

  return (
    <Screen
      overline="Step 3 of 3"
      title="Copying the book"
      onLeave={session.cancel}
      footer={<Button kind="plain" title="Cancel" onPress={session.cancel} />}
    >
      {duplicate && <DuplicateNotice {...duplicate} />}
      <Card>
        <Text numberOfLines={2}>{draft.title}</Text>
        <ProgressBar label="Copied" fraction={done / total} height={6} />
        <Text variant="mono" color="secondary">
          {formatBytes(done)} of {formatBytes(total)}
        </Text>
      </Card>
      <Group>
        {filesAround(draft, done).map(({ index, picked, fraction }) => (
          <View key={index} style={styles.file}>
            <View style={styles.line}>
              <Text variant="control" numberOfLines={1} style={styles.name}>
                {picked.path}
              </Text>
              <Text variant="mono" color="secondary">
                {formatBytes(picked.size)}
              </Text>
            </View>
            <ProgressBar
              fraction={fraction}
              height={3}
              color={fraction < 1 ? 'accent' : 'success'}
            />
          </View>
        ))}
      </Group>
    </Screen>
  )
}

function DuplicateNotice({ book, answer }: Duplicate) {
  function openExisting() {
    answer(false)
    router.replace(routes.book(book.id))
  }
  return (
    <Notice
      tone="info"
      message="This book is already in your library"
      detail={`“${book.title}” has the very same audio.`}
    >
      <View style={styles.answers}>
        <Button title="Open it" onPress={openExisting} />
        <Button kind="outlined" title="Keep both" onPress={() => answer(true)} />
      </View>
    </Notice>
  )
}

const styles = StyleSheet.create({
  file: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1 },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingTop: space.sm },
})
