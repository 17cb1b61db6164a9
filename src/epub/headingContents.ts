import type { ContentsEntry } from './contents'
import type { MarkupElement } from './markup'
import type { SpineItem } from './package'
import { cfiAt, flattenSection } from './sectionText'

const DEEPEST_HEADING_LEVEL = 3
const MAX_TITLE_LENGTH = 80

const shorten = (text: string) =>
  text.length > MAX_TITLE_LENGTH ? `${text.slice(0, MAX_TITLE_LENGTH).replace(/ \S*$/, '')}…` : text

/** Contents for a book that lists none: its headings, or the opening of a section without any. */
export async function contentsFromHeadings(
  spine: readonly SpineItem[],
  readSection: (spineIndex: number) => Promise<MarkupElement>,
): Promise<ContentsEntry[]> {
  const contents: ContentsEntry[] = []
  let open: { level: number; entry: ContentsEntry }[] = []
  for (const [spineIndex, item] of spine.entries()) {
    if (!item.linear) continue
    const section = flattenSection(await readSection(spineIndex), item)
    const headings = section.paragraphs.filter(
      ({ headingLevel }) => headingLevel > 0 && headingLevel <= DEEPEST_HEADING_LEVEL,
    )
    const titles = headings.length > 0 ? headings : section.paragraphs.slice(0, 1)
    for (const { start, end, headingLevel } of titles) {
      const title = shorten(section.text.slice(start, end))
      const entry: ContentsEntry = { title, href: item.href, spineIndex, children: [] }
      if (start > 0) entry.cfi = cfiAt(section, start)
      const level = headings.length > 0 ? headingLevel : DEEPEST_HEADING_LEVEL
      open = open.filter((above) => above.level < level)
      const siblings = open.at(-1)?.entry.children ?? contents
      siblings.push(entry)
      open.push({ level, entry })
    }
  }
  return contents
}
