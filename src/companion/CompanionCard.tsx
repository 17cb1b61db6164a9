import { router } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import { routes } from '@/lib/routes'
import type { Book } from '@/library/model'
import { ReadAlongStatus } from '@/readalong/ReadAlongStatus'
import { useCollection } from '@/storage/useCollection'
import { Button } from '@/ui/Button'
import { Card } from '@/ui/Card'
import { confirm } from '@/ui/confirm'
import { IconButton } from '@/ui/IconButton'
import { Notice } from '@/ui/Notice'
import { Pill } from '@/ui/Pill'
import { Text } from '@/ui/Text'
import { themedStyles } from '@/ui/theme'
import { space } from '@/ui/tokens'
import { useAction } from '@/ui/useAction'
import { removeCompanion } from './attach'
import { companions, type Companion } from './companions'
import { pickAndAttach } from './pickAndAttach'

async function askAndRemove(bookId: string) {
  const agreed = await confirm({
    title: 'Remove this EPUB?',
    detail: 'Its read-along timings go with it. The audio, notes and flashcards stay.',
    action: 'Remove',
    danger: true,
  })
  if (agreed) await removeCompanion(bookId)
}

function StatusPill({ companion }: { companion?: Companion }) {
  if (!companion) return <Pill title="None" />
  if (companion.alignmentStatus !== 'aligned') return <Pill title="Attached" tone="gold" />
  return <Pill title="Aligned" tone="success" icon="check" />
}

export function CompanionCard({ book }: { book: Book }) {
  const isLoaded = useCollection(companions) !== undefined
  return isLoaded && <LoadedCard book={book} companion={companions.get(book.id)} />
}

function LoadedCard({ book, companion }: { book: Book; companion?: Companion }) {
  const styles = useStyles()
  const isAligned = companion?.alignmentStatus === 'aligned'
  // An aligned book needs none of the actions, and they would push its chapters off the screen.
  const [isUnfolded, setIsUnfolded] = useState(!isAligned || !!companion.alignmentNote)
  if (!isAligned && !isUnfolded) setIsUnfolded(true)

  return (
    <Card role="group" aria-label="Companion text">
      <View style={styles.heading}>
        <Text variant="overline" style={styles.overline}>
          Companion text
        </Text>
        <StatusPill companion={companion} />
        {isAligned && (
          <IconButton
            bare
            icon={isUnfolded ? 'expand-less' : 'expand-more'}
            color="secondary"
            label="Companion text’s actions"
            aria-expanded={isUnfolded}
            style={styles.fold}
            onPress={() => setIsUnfolded(!isUnfolded)}
          />
        )}
      </View>
      {companion ? (
        <Text numberOfLines={2}>{companion.title || 'Untitled EPUB'}</Text>
      ) : (
        <Text variant="detail" color="secondary">
          Add this book’s EPUB to read along with the narrator.
        </Text>
      )}
      {isUnfolded && <Actions book={book} companion={companion} />}
    </Card>
  )
}

function Actions({ book, companion }: { book: Book; companion?: Companion }) {
  const styles = useStyles()
  const action = useAction((work: (bookId: string) => Promise<unknown>) => work(book.id))
  return (
    <>
      <ReadAlongStatus book={book} />
      {action.failure && (
        <Notice message={action.failure.message} detail={action.failure.detail}>
          {companion && <Text variant="detail">The EPUB that was attached is still here.</Text>}
        </Notice>
      )}
      <View style={styles.actions}>
        <Button
          kind="outlined"
          icon={companion ? 'swap-horiz' : 'attach-file'}
          title={companion ? 'Replace EPUB' : 'Attach EPUB'}
          busy={action.busy}
          onPress={() => action.run(pickAndAttach)}
          style={styles.action}
        />
        {companion && (
          <Button
            kind="outlined"
            icon="delete-outline"
            title="Remove"
            aria-label="Remove EPUB"
            disabled={action.busy}
            onPress={() => action.run(askAndRemove)}
            style={styles.action}
          />
        )}
        <Button
          kind="plain"
          icon="search"
          title="Find public-domain text"
          disabled={action.busy}
          onPress={() => router.push(routes.findText(book.id))}
          style={styles.action}
        />
      </View>
    </>
  )
}

const useStyles = themedStyles(() => ({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  overline: { flexGrow: 1, flexShrink: 1 },
  fold: { margin: -space.md, marginLeft: -space.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
}))
