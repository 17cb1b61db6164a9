import { useEffect } from 'react'
import { epubAttached, tidyCompanions } from '@/companion/attach'
import { inBackground } from '@/lib/failure'
import { anchorNotes } from '@/notes/anchoring'
import { AudioHost } from '@/player/AudioHost'

function start() {
  inBackground(tidyCompanions(), 'Could not clear up an interrupted change')
  const stops = [epubAttached.subscribe(({ bookId }) => inBackground(anchorNotes(bookId)))]
  return () => stops.forEach((stop) => stop())
}

/** What runs for as long as the app does, outside every screen's error boundary. */
export function Services() {
  useEffect(start, [])
  return <AudioHost />
}
