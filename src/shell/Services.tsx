import { useEffect } from 'react'
import { AlignmentHost } from '@/alignment/device/AlignmentHost'
import { startReadAlong } from '@/alignment/sources/startReadAlong'
import { epubAttached, tidyCompanions } from '@/companion/attach'
import { tidyIncoming } from '@/companion/attachDownload'
import { inBackground } from '@/lib/failure'
import { anchorNotes } from '@/notes/anchoring'
import { openWatchLink } from '@/platform/watchLink'
import { AudioHost } from '@/player/AudioHost'
import { playbackPrefs } from '@/player/playbackPrefs'
import { player } from '@/player/player'
import { tidyDownloads } from '@/server/downloads'
import { serveWatch } from '@/watch/serveWatch'

function start() {
  const tidying = Promise.all([tidyCompanions(), tidyDownloads(), tidyIncoming()])
  inBackground(tidying, 'Could not clear up an interrupted change')
  const link = openWatchLink()
  const stops = [
    startReadAlong(),
    link && serveWatch({ link, player, prefs: playbackPrefs, now: () => Date.now() }),
    epubAttached.subscribe(({ bookId }) => inBackground(anchorNotes(bookId))),
  ]
  return () => stops.forEach((stop) => stop?.())
}

/** What runs for as long as the app does, outside every screen's error boundary. */
export function Services() {
  useEffect(start, [])
  return (
    <>
      <AudioHost />
      <AlignmentHost />
    </>
  )
}
