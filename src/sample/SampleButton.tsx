import { router } from 'expo-router'
import { useState } from 'react'
import { inBackground } from '@/lib/failure'
import { routes } from '@/lib/routes'
import { Button } from '@/ui/Button'
import { importSample } from './importSample'

export function SampleButton() {
  const [busy, setBusy] = useState(false)

  // The empty library, and this button with it, is gone as soon as the book is there.
  function open() {
    setBusy(true)
    const opening = importSample().then((book) => router.push(routes.book(book.id)))
    inBackground(
      opening.finally(() => setBusy(false)),
      'Could not add the sample book',
    )
  }

  return (
    <Button kind="plain" icon="auto-stories" title="Try a sample book" busy={busy} onPress={open} />
  )
}
