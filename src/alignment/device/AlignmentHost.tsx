import { useEffect } from 'react'
import { hiddenPages } from '@/platform/hiddenPage'
import script from './page/aligner.page.generated'
import { startScheduler } from './scheduler'

/** Mounted once. Works through the books that wait to be aligned. */
export function AlignmentHost() {
  useEffect(
    () => startScheduler((events) => hiddenPages.open(script, events), hiddenPages.canRun),
    [],
  )
  return <hiddenPages.Host />
}
