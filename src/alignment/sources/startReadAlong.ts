import * as v from 'valibot'
import { epubAttached, epubRemoved, hasEpubFile } from '@/companion/attach'
import { companions, type Companion } from '@/companion/companions'
import { inBackground } from '@/lib/failure'
import type { Unsubscribe } from '@/lib/store'
import { database } from '@/storage/database'
import { markersDamaged, removeOutdatedMarkers } from '../markers/markerStore'
import { readPairedBook } from '../pairing/pairedBook'
import { settleAdoptions, stillAttached } from './adopt'
import { reportDamage } from './reportDamage'
import { searchSources } from './searchSources'

const PROBLEM = 'Could not prepare read-along'

/** The attachment for which every source has been tried, so that a kill only delays the search. */
const searched = database.collection({
  name: 'markerSearch',
  schema: v.object({ bookId: v.string(), epubPath: v.string() }),
  keyOf: ({ bookId }) => bookId,
})

async function search(companion: Companion) {
  const { bookId, epubPath } = companion
  try {
    await searchSources(companion)
    if (!stillAttached(companion)) return
    await searched.save({ bookId, epubPath })
    // Paired ahead of time, so that the Reader opens without a wait.
    if (stillAttached(companion)?.alignmentStatus !== 'aligned') await readPairedBook(bookId)
  } catch (error) {
    // Work on an EPUB that was replaced or deleted meanwhile is expected to fail.
    if (stillAttached(companion)) throw error
  }
}

async function forgetRemoved() {
  await Promise.all([companions.load(), searched.load()])
  for (const { bookId } of searched.all().filter(({ bookId }) => !companions.get(bookId))) {
    // An EPUB whose record is damaged is still there, and its markers wait for it.
    if (await hasEpubFile(bookId)) continue
    await removeOutdatedMarkers(bookId)
    await searched.remove(bookId)
  }
}

async function resume() {
  await Promise.all([settleAdoptions(), forgetRemoved()])
  const cutOff = companions.all().filter(({ bookId, epubPath, alignmentStatus }) => {
    const isSearched = searched.get(bookId)?.epubPath === epubPath
    return alignmentStatus === 'pending' || (alignmentStatus === 'none' && !isSearched)
  })
  for (const companion of cutOff) await search(companion)
}

/** Finds markers for each EPUB as it is attached, and goes on with searches that were cut off. */
export function startReadAlong(): Unsubscribe {
  const stops = [
    epubAttached.subscribe(({ bookId }) => {
      const companion = companions.get(bookId)
      if (companion) inBackground(search(companion), PROBLEM)
    }),
    epubRemoved.subscribe(() => inBackground(forgetRemoved(), PROBLEM)),
    markersDamaged.subscribe((bookId) => inBackground(reportDamage(bookId), PROBLEM)),
  ]
  inBackground(resume(), PROBLEM)
  return () => stops.forEach((stop) => stop())
}
