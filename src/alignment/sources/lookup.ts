import type { Companion } from '@/companion/companions'
import { asFailure } from '@/lib/failure'
import { RequestFailure, requestText } from '@/lib/request'
import { books } from '@/library/books'
import { isOnline } from '@/platform/online'
import { markerAddress, networkSettings } from '@/settings/network'
import { readMarkerList } from '../markers/readMarkerList'
import { adopt, checkAgainst, setStatus, stillAttached } from './adopt'

const DEADLINE_MS = 15_000
const NONE_NOTE = 'No public markers; read-along by chapter only'

/** Undefined unless the user allows lookups, there is an address, and the audio has a hash. */
export function lookupAddressOf({ bookId, identifier }: Companion): string | undefined {
  const audioHash = books.get(bookId)?.audioHash
  if (!networkSettings.get().lookups || !markerAddress() || !audioHash) return undefined
  return `${markerAddress()}/markers?${new URLSearchParams({ audioHash, epubId: identifier })}`
}

async function fetchMarkers(companion: Companion, address: string) {
  try {
    const markers = await readMarkerList(await requestText(address, { deadlineMs: DEADLINE_MS }))
    return markers.length > 0 ? await checkAgainst(companion, markers) : NONE_NOTE
  } catch (error) {
    if (error instanceof RequestFailure && error.problem !== 'tooLarge') return NONE_NOTE
    const { detail, message } = asFailure(error)
    return `${NONE_NOTE}. The reply could not be used: ${detail ?? message}`
  }
}

/** Sends the audio's hash and the EPUB's identifier, and nothing else. False when it may not run. */
export async function lookUpMarkers(companion: Companion): Promise<boolean> {
  const address = lookupAddressOf(companion)
  if (!address || !(await isOnline())) return false
  await setStatus(companion, { alignmentStatus: 'pending' })
  const found = await fetchMarkers(companion, address)
  // Markers from another source may have come in the meantime.
  const isAwaited = () => stillAttached(companion)?.alignmentStatus === 'pending'
  if (!isAwaited()) return true
  const fail = (alignmentNote: string) =>
    setStatus(companion, { alignmentStatus: 'failed', alignmentNote })
  if (typeof found === 'string') await fail(found)
  else {
    await adopt(companion, 'public', found.fitting, found.note, isAwaited).catch((error) =>
      fail(`The public markers could not be stored: ${asFailure(error).message}`),
    )
  }
  return true
}
