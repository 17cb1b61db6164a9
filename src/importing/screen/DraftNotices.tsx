import { books } from '@/library/books'
import { canDecode } from '@/platform/codecs'
import { useCollection } from '@/storage/useCollection'
import { Notice } from '@/ui/Notice'
import { durationOf, type Draft } from '../draft'
import { refusalOf, remarksOn } from '../remarks'

export function DraftNotices({ draft }: { draft: Draft }) {
  const refusal = draft.refused.length > 0 && refusalOf(draft.refused)
  const durationMs = durationOf(draft.files)
  const doubtful = [...new Set(draft.files.map((file) => file.codec))].find((c) => !canDecode(c))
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
      {doubtful && (
        <Notice
          message="This device may not play this book"
          detail={`Its audio is coded as ${doubtful.toUpperCase()}. AAC and MP3 play everywhere.`}
        />
      )}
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
