import { books } from '@/library/books'
import { useCollection } from '@/storage/useCollection'
import { Notice } from '@/ui/Notice'
import { durationOf, type Draft } from '../draft'
import { refusalOf } from '../readDraft'
import { remarksOn } from '../remarks'

export function DraftNotices({ draft }: { draft: Draft }) {
  const refusal = draft.refused.length > 0 && refusalOf(draft.refused)
  const durationMs = durationOf(draft.files)
  // Only the hash can be sure, and that is known after the copy.
  const isKnown = useCollection(books)?.some(
    (book) => book.durationMs === durationMs && book.title === draft.title,
  )
  return (
    <>
      {refusal && <Notice message={refusal.message} detail={refusal.detail} />}
      {remarksOn(draft).map((remark) => (
        <Notice key={remark.message} {...remark} />
      ))}
      {isKnown && (
        <Notice
          tone="info"
          message="This book seems to be in your library already"
          detail="A book there has the same title and length."
        />
      )}
    </>
  )
}
