import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { AlignmentProgress } from '@/alignment/device/AlignmentProgress'
import { lookUpMarkers, lookupAddressOf } from '@/alignment/sources/lookup'
import { importMarkerFile } from '@/alignment/sources/markerFile'
import { companions, type Companion } from '@/companion/companions'
import { Failure } from '@/lib/failure'
import { routes } from '@/lib/routes'
import { useStore } from '@/lib/useStore'
import type { Book } from '@/library/model'
import { picking } from '@/platform/picking'
import { networkSettings } from '@/settings/network'
import { useRecord } from '@/storage/useCollection'
import { Button } from '@/ui/Button'
import { Notice } from '@/ui/Notice'
import { Text } from '@/ui/Text'
import { space } from '@/ui/tokens'
import { useAction } from '@/ui/useAction'

const SOURCES = {
  overlays: 'with the EPUB’s own timings',
  file: 'with your marker file',
  public: 'with public markers',
  local: 'as aligned on this device',
}

function describe({ alignmentStatus, alignmentSource = 'local' }: Companion) {
  if (alignmentStatus === 'pending') return 'Looking up public markers…'
  if (alignmentStatus === 'none')
    return 'Read-along by chapter, and by sentence wherever the text is aligned.'
  return `Read-along by sentence, ${SOURCES[alignmentSource]}.`
}

async function pickMarkerFile({ bookId }: Companion) {
  const [file] = await picking.pickFiles('markers')
  if (file) await importMarkerFile(bookId, file).finally(() => file.copy?.discard())
}

async function lookUp(companion: Companion) {
  if (!(await lookUpMarkers(companion)))
    throw new Failure('You are offline', 'Connect, then try again.')
}

/** Where the book's markers come from, and the ways to get or improve them. */
export function ReadAlongStatus({ book }: { book: Book }) {
  const companion = useRecord(companions, book.id)
  const picked = useAction(pickMarkerFile)
  const lookup = useAction(lookUp)
  const canLookUp = useStore(networkSettings, () => !!companion && !!lookupAddressOf(companion))
  if (!companion) return null
  const { alignmentStatus: status, alignmentSource, alignmentNote } = companion
  const isExact = status === 'aligned' && alignmentSource !== 'local'
  const failure = picked.failure ?? lookup.failure

  return (
    <View style={styles.status}>
      {status === 'failed' ? (
        <Notice tone="info" message="Alignment failed" detail={alignmentNote} />
      ) : (
        <Text variant="detail" color="secondary" aria-live="polite">
          {describe(companion)}
          {alignmentNote ? ` ${alignmentNote}.` : ''}
        </Text>
      )}
      {!isExact && <AlignmentProgress bookId={book.id} />}
      {failure && <Notice message={failure.message} detail={failure.detail} />}
      <View style={styles.actions}>
        {canLookUp && status !== 'aligned' && (
          <Button
            kind="plain"
            icon="refresh"
            title={status === 'failed' ? 'Retry lookup' : 'Look up markers'}
            busy={status === 'pending'}
            onPress={() => lookup.run(companion)}
            style={styles.action}
          />
        )}
        {!isExact && (
          <Button
            kind="plain"
            icon="compare-arrows"
            title="Chapter pairing"
            onPress={() => router.push(routes.pairing(book.id))}
            style={styles.action}
          />
        )}
        <Button
          kind="plain"
          icon="note-add"
          title="Use a marker file"
          busy={picked.busy}
          onPress={() => picked.run(companion)}
          style={styles.action}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  status: { gap: space.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { flexGrow: 1, paddingHorizontal: space.xs },
})
