import { router, useLocalSearchParams } from 'expo-router'
import { useEffect, useState } from 'react'
import { CompanionCard } from '@/companion/CompanionCard'
import { companions } from '@/companion/companions'
import { withRouteBook } from '@/library/withRouteBook'
import { BesidePlayer } from '@/readalong/BesidePlayer'
import { useCollection } from '@/storage/useCollection'
import { Screen } from '@/ui/Screen'
import { OpenBook } from './OpenBook'

export const ReaderScreen = withRouteBook(function Reader({ book }) {
  const params = useLocalSearchParams<{ cfi?: string; follow?: string }>()
  const [cfi] = useState(params.cfi)
  // Left in the address, the passage would be opened again by each reload.
  useEffect(() => void (cfi && router.setParams({ cfi: undefined })), [cfi])
  const [attempt, setAttempt] = useState(0)
  if (!useCollection(companions)) return null
  const epubPath = companions.get(book.id)?.epubPath
  if (!epubPath) {
    return (
      <Screen title={book.title}>
        <CompanionCard book={book} />
      </Screen>
    )
  }
  return (
    <BesidePlayer bookId={book.id}>
      <OpenBook
        key={`${epubPath} ${attempt}`}
        bookId={book.id}
        title={book.title}
        epubPath={epubPath}
        cfi={cfi}
        follow={params.follow === '1'}
        onRetry={() => setAttempt(attempt + 1)}
      />
    </BesidePlayer>
  )
})
