import type { Outline } from '@/epub/outline'
import { lastIndexWhere } from '@/lib/numbers'
import type { Chapter } from '@/library/model'
import type { ChapterHint, Hints } from './hints'
import { pairChapters } from './pairChapters'

/** A chapter that starts inside an entry's text gives no hint: its place is only an estimate. */
export function hintsFor(
  chapters: Chapter[],
  outline: Outline,
  pairing = pairChapters(chapters, outline, undefined),
): Hints {
  const { entries, sections } = outline
  const hints = pairing.flatMap((text, chapter): ChapterHint[] => {
    if (!text) return []
    const entry = text.entry === undefined ? undefined : entries[text.entry]
    const section =
      sections[lastIndexWhere(sections.length, (at) => sections[at].start <= text.start)]
    const place = entry?.offset === text.start ? entry : section.start === text.start && section
    if (!place) return []
    const { startMs, endMs } = chapters[chapter]
    return [{ startMs, endMs, cfi: place.cfi, spineIndex: place.spineIndex, basis: text.basis }]
  })
  return { chapters: hints, pins: [] }
}
