import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { correctChapter, forgetCorrections } from '@/alignment/correct'
import { corrections } from '@/alignment/pairing/corrections'
import { readPairedBook, type PairedBook } from '@/alignment/pairing/pairedBook'
import { inBackground } from '@/lib/failure'
import { formatCount } from '@/lib/format'
import { useLoad } from '@/lib/useLoad'
import { withRouteBook } from '@/library/withRouteBook'
import { useRecord } from '@/storage/useCollection'
import { Button } from '@/ui/Button'
import { confirm } from '@/ui/confirm'
import { EmptyState } from '@/ui/EmptyState'
import { useLayout } from '@/ui/layout'
import { Screen } from '@/ui/Screen'
import { Skeleton } from '@/ui/Skeleton'
import { Text } from '@/ui/Text'
import { space } from '@/ui/tokens'
import { EntrySheet } from './EntrySheet'
import { PairingRow } from './PairingRow'

async function askAndReset({ corrected: { bookId, starts, pins } }: PairedBook) {
  const agreed = await confirm({
    title: 'Forget your corrections?',
    detail: `${formatCount(starts.length, 'corrected chapter')} and ${formatCount(pins.length, 'narrator mark')} will go.`,
    action: 'Forget',
    danger: true,
  })
  if (agreed) await forgetCorrections(bookId)
}

export const PairingScreen = withRouteBook(function Pairing({ book }) {
  const stored = useRecord(corrections, book.id)
  const { value, failure, retry } = useLoad(stored, () => readPairedBook(book.id))
  // The list stays in place while a correction is worked in.
  const [paired, setPaired] = useState(value)
  if (value && value !== paired) setPaired(value)
  const [choice, setChoice] = useState({ chapter: 0, open: false })
  const { column } = useLayout()
  const { bottom } = useSafeAreaInsets()
  const close = () => setChoice({ ...choice, open: false })
  const isCorrected = paired && paired.corrected.starts.length + paired.corrected.pins.length > 0

  return (
    <Screen
      overline={book.title}
      title="Chapter pairing"
      scrolls={false}
      actions={
        isCorrected && (
          <Button kind="plain" title="Reset" onPress={() => inBackground(askAndReset(paired))} />
        )
      }
    >
      {failure ? (
        <EmptyState title={failure.message} detail={failure.detail}>
          <Button title="Retry" onPress={retry} />
        </EmptyState>
      ) : paired ? (
        <View style={[column, { flex: 1 }]}>
          <FlashList
            data={paired.pairing}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingBottom: bottom + space.xl }}
            ListHeaderComponent={
              <Text variant="detail" color="secondary" style={{ paddingBottom: space.md }}>
                Each audio chapter, with the text that it reads. Correct one, and those around it
                follow.
              </Text>
            }
            renderItem={({ index }) => (
              <PairingRow
                paired={paired}
                chapter={index}
                onPress={() => setChoice({ chapter: index, open: true })}
              />
            )}
          />
          <EntrySheet
            paired={paired}
            {...choice}
            onClose={close}
            onChoose={(offset) => {
              close()
              inBackground(correctChapter(book.id, choice.chapter, offset))
            }}
          />
        </View>
      ) : (
        <View
          role="progressbar"
          aria-label="Pairing the chapters"
          style={[column, { gap: space.sm }]}
        >
          {[1, 2, 3, 4, 5].map((row) => (
            <Skeleton key={row} height={64} />
          ))}
        </View>
      )}
    </Screen>
  )
})
