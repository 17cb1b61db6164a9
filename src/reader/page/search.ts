import type { Epub } from '@/epub/openEpub'
import { cfiOfSpan } from '@/epub/sectionText'
import { readSectionText } from '@/epub/sentences'
import type { Channel } from '../channel'
import { findInText } from '../findInText'
import { hitsFound, MAX_HITS, search, type Hit } from '../messages'
import { nextTask } from './dom'
import type { Positions } from './positions'

const CONTEXT_BEFORE = 40
const CONTEXT_AFTER = 90

/** Searches a section at a time, and sends each one's hits as they are found. */
export function serveSearch(epub: Epub, positions: Positions, channel: Channel) {
  let latest: object | undefined

  async function hitsIn(spineIndex: number, query: string, room: number) {
    // A section that cannot be read says so when it is opened; it need not stop a search.
    const section = await readSectionText(epub, spineIndex).catch(() => undefined)
    const hits: Hit[] = []
    if (!section) return hits
    const { text } = section
    for (const [start, end] of findInText(text, query)) {
      if (hits.length === room) break
      const before = text.slice(Math.max(0, start - CONTEXT_BEFORE), start)
      const after = text.slice(end, end + CONTEXT_AFTER)
      hits.push({
        ...positions.positionIn(spineIndex, section, start),
        cfi: cfiOfSpan(section, start, end),
        before: start > CONTEXT_BEFORE ? before.replace(/^\S*\s/, '…') : before,
        match: text.slice(start, end),
        after: end + CONTEXT_AFTER < text.length ? after.replace(/\s\S*$/, '…') : after,
      })
    }
    return hits
  }

  channel.on(search, async (query) => {
    const mine = (latest = {})
    if (query === '') return
    let count = 0
    for (let index = 0; index < epub.spine.length && count < MAX_HITS; index++) {
      const hits = await hitsIn(index, query, MAX_HITS - count)
      await nextTask()
      if (latest !== mine) return
      count += hits.length
      if (hits.length > 0) channel.send(hitsFound, { query, hits, status: 'searching' })
    }
    channel.send(hitsFound, { query, hits: [], status: count < MAX_HITS ? 'done' : 'capped' })
  })
}
