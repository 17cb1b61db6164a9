import { router } from 'expo-router'
import { flashcards } from '@/flashcards/flashcards'
import { inBackground } from '@/lib/failure'
import { formatCount } from '@/lib/format'
import { routes } from '@/lib/routes'
import { notes } from '@/notes/notes'
import { confirm } from '@/ui/confirm'
import { Group } from '@/ui/Group'
import { IconTile } from '@/ui/IconTile'
import { Row } from '@/ui/Row'
import { Sheet } from '@/ui/Sheet'
import { showToast } from '@/ui/toast'
import { removeBook } from './books'
import type { Book } from './model'

async function deleteOnceConfirmed(book: Book, onDelete?: () => void) {
  await Promise.all([notes.load(), flashcards.load()])
  const counted = (records: readonly { bookId: string }[], noun: string) => {
    const { length } = records.filter(({ bookId }) => bookId === book.id)
    return length > 0 ? [formatCount(length, noun)] : []
  }
  const study = [...counted(notes.all(), 'note'), ...counted(flashcards.all(), 'flashcard')]
  const lost = ['Its audio', 'text', 'read-along markers', ...study].join(', ')
  const kept = book.source === 'server' ? 'The server’s copy stays.' : 'Your original files stay.'
  const agreed = await confirm({
    title: `Delete “${book.title}”?`,
    detail: `${lost} and your place go with it. ${kept}`,
    action: 'Delete',
    danger: true,
  })
  if (!agreed) return
  onDelete?.()
  await removeBook(book.id)
  showToast({ message: 'Book deleted' })
}

interface Props {
  book: Book
  open: boolean
  onClose(): void
  onDelete?(): void
}

export function BookActionsSheet({ book, open, onClose, onDelete }: Props) {
  return (
    <Sheet open={open} onClose={onClose} overline={book.title} title="Book actions">
      <Group>
        <Row
          title="Edit metadata"
          leading={<IconTile icon="edit" gold />}
          onPress={() => {
            onClose()
            router.push(routes.editBook(book.id))
          }}
        />
      </Group>
      <Group>
        <Row
          danger
          title="Delete"
          leading={<IconTile icon="delete-outline" />}
          trailing={null}
          onPress={() => {
            onClose()
            inBackground(deleteOnceConfirmed(book, onDelete), 'Could not delete the book')
          }}
        />
      </Group>
    </Sheet>
  )
}
