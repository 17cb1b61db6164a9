import type { Epub } from '@/epub/openEpub'

export type Resources = ReturnType<typeof createResources>

/** The files of one section, as addresses. Only the archive and inline data are ever reached. */
export function createResources(epub: Epub) {
  const addresses = new Map<string, Promise<string | undefined>>()
  let loadedBytes = 0

  /** A missing or damaged picture or style leaves a gap, and the text stays readable. */
  const orNothing = <T>(reading: Promise<T>) => reading.catch(() => undefined)

  async function load(href: string) {
    const bytes = await epub.readBytes(href)
    loadedBytes += bytes.length
    const blob = new Blob([bytes as Uint8Array<ArrayBuffer>], { type: epub.mediaTypeOf(href) })
    return URL.createObjectURL(blob)
  }

  return {
    loadedBytes: () => loadedBytes,

    async addressOf(fromHref: string, link: string): Promise<string | undefined> {
      if (/^\s*data:/i.test(link)) return link
      const href = epub.resolve(fromHref, link)?.href
      if (href === undefined) return undefined
      if (!addresses.has(href)) addresses.set(href, orNothing(load(href)))
      return addresses.get(href)
    },

    async textOf(fromHref: string, link: string) {
      const href = epub.resolve(fromHref, link)?.href
      return href === undefined
        ? undefined
        : orNothing(epub.readText(href).then((text) => ({ href, text })))
    },

    async release() {
      for (const address of await Promise.all(addresses.values())) {
        if (address) URL.revokeObjectURL(address)
      }
    },
  }
}
