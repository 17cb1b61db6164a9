import { useEffect, useState } from 'react'
import { fold, matcherFor } from '@/lib/text'
import { useLoad } from '@/lib/useLoad'
import type { Item } from './replies'
import { withServer } from './servers'

const TYPING_PAUSE_MS = 300

/** Filters the listed items at once, and asks the server, if one is given, when typing pauses. */
export function useItemSearch(
  serverId: string | undefined,
  libraryId: string | undefined,
  typed: string,
  listed: Item[],
) {
  const query = typed.trim()
  const [settled, setSettled] = useState('')
  useEffect(() => {
    const timer = setTimeout(() => setSettled(query), TYPING_PAUSE_MS)
    return () => clearTimeout(timer)
  }, [query])

  const found = useLoad([serverId, libraryId, settled].join('\n'), async () =>
    serverId && libraryId && settled
      ? withServer(serverId, (api) => api.search(libraryId, settled))
      : undefined,
  )
  if (!query) return { ...found, items: listed, loading: false, failure: undefined }

  const matches = matcherFor(query)
  const near = listed.filter(({ media: { metadata } }) =>
    matches(fold(`${metadata.title} ${metadata.authorName}`)),
  )
  const nearIds = new Set(near.map(({ id }) => id))
  const far = settled === query ? (found.value ?? []).filter(({ id }) => !nearIds.has(id)) : []
  return { ...found, items: [...near, ...far], loading: found.loading || settled !== query }
}
