import { Failure, inBackground } from '@/lib/failure'
import { formatBytes } from '@/lib/format'
import { useStore } from '@/lib/useStore'
import { isStreamed, type Book } from '@/library/model'
import { Button } from '@/ui/Button'
import { Card } from '@/ui/Card'
import { Notice } from '@/ui/Notice'
import { ProgressBar } from '@/ui/ProgressBar'
import { Text } from '@/ui/Text'
import { downloadBook, downloads } from './downloads'

/** Offers a streamed book's download, and shows how it goes. */
export function ServerBookCard({ book }: { book: Book }) {
  const download = useStore(downloads, (all) => all[book.id])
  if (!isStreamed(book)) return null
  if (download && !(download instanceof Failure)) {
    const { doneBytes, totalBytes, cancel } = download
    return (
      <Card>
        <Text variant="overline">Downloading</Text>
        <ProgressBar label="Download" fraction={totalBytes && doneBytes / totalBytes} />
        <Text variant="mono" color="secondary">
          {totalBytes ? `${formatBytes(doneBytes)} of ${formatBytes(totalBytes)}` : 'Starting…'}
        </Text>
        <Button kind="outlined" title="Cancel download" onPress={cancel} />
      </Card>
    )
  }
  return (
    <Card>
      <Text variant="overline">Streamed from your server</Text>
      <Text variant="detail" color="secondary">
        Download it to listen offline and to read along by sentence. Keep the app open meanwhile.
      </Text>
      {download && <Notice message={download.message} detail={download.detail} />}
      <Button
        kind="outlined"
        icon="download"
        title="Download"
        onPress={() => inBackground(downloadBook(book))}
      />
    </Card>
  )
}
