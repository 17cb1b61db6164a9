import { flattenContents } from '@/epub/contents'
import { openEpub } from '@/epub/openEpub'
import { checkPages } from '@/epub/checkPages'
import { withSource } from '@/lib/bytes'
import { openFileSource } from './fileSource'

export const inspectEpub = (path: string) =>
  withSource(openFileSource(path), async (source) => {
    const epub = await openEpub(source)
    await checkPages(epub)
    const { identifier, title, author, language, direction, layout } = epub
    const contents = flattenContents(epub.contents)
      .filter((entry) => !entry.isGroup)
      .map(({ title, href, fragment, depth }) => ({
        title,
        href: fragment ? `${href}#${fragment}` : href,
        depth,
      }))
    const spineCount = epub.spine.length
    return { identifier, title, author, language, direction, layout, spineCount, contents }
  })
