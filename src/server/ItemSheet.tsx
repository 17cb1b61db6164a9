import { router } from 'expo-router'
import { inBackground } from '@/lib/failure'
import { routes } from '@/lib/routes'
import { player } from '@/player/player'
import { Group } from '@/ui/Group'
import { IconTile } from '@/ui/IconTile'
import { Notice } from '@/ui/Notice'
import { Row } from '@/ui/Row'
import { Sheet } from '@/ui/Sheet'
import { useAction } from '@/ui/useAction'
import { downloadBook } from './downloads'
import type { Item } from './replies'
import { bookOfItem } from './serverBook'

interface Props {
  serverId: string
  item: Item
  open: boolean
  onClose(): void
}

export function ItemSheet({ serverId, item, open, onClose }: Props) {
  const { run, busy, failure } = useAction(async (way: 'stream' | 'download') => {
    const book = await bookOfItem(serverId, item.id)
    if (way === 'stream') await player.open(book.id, { play: true })
    else inBackground(downloadBook(book))
    onClose()
    router.push(way === 'stream' ? routes.player : routes.book(book.id))
  })
  const { title, authorName } = item.media.metadata
  return (
    <Sheet open={open} onClose={onClose} overline={authorName} title={title}>
      {failure && <Notice message={failure.message} detail={failure.detail} />}
      <Group>
        <Row
          title="Stream"
          help="Plays now, from the server"
          leading={<IconTile icon="play-arrow" />}
          disabled={busy}
          onPress={() => run('stream')}
        />
        <Row
          title="Download"
          help="Plays offline, and reads along by sentence"
          leading={<IconTile icon="download" />}
          disabled={busy}
          onPress={() => run('download')}
        />
      </Group>
    </Sheet>
  )
}
