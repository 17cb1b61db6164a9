import type { References } from './buildDocument'
import type { Resources } from './resources'

/** A section waits for this much before it shows; later pictures load as they come near. */
const EAGER_BYTES = 512 * 1024

const PLACEHOLDER = `data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg" width="600" height="400"/>`

export interface PendingPicture {
  element: Element
  /** Reads and decodes the picture. The function that it gives shows it, which may move text. */
  load(): Promise<() => Promise<void>>
}

async function setSource(element: Element, address: string | undefined) {
  const attribute = element.localName === 'img' ? 'src' : 'href'
  if (address === undefined) return element.removeAttribute(attribute)
  await new Promise((resolve) => {
    element.addEventListener('load', resolve, { once: true })
    element.addEventListener('error', resolve, { once: true })
    element.setAttribute(attribute, address)
    // Only an <img> can move text, and only it is sure to report.
    if (attribute === 'href') resolve(undefined)
  })
}

/** Shows a section's first pictures, and gives the rest. */
export async function loadFirstPictures(href: string, found: References, resources: Resources) {
  const pending = new Set<PendingPicture>()
  const settling: Promise<void>[] = []
  for (const { element, link } of found.pictures) {
    if (resources.loadedBytes() < EAGER_BYTES) {
      settling.push(setSource(element, await resources.addressOf(href, link)))
      continue
    }
    settling.push(setSource(element, PLACEHOLDER))
    const picture: PendingPicture = {
      element,
      async load() {
        const address = await resources.addressOf(href, link)
        return () => (pending.delete(picture), setSource(element, address))
      },
    }
    pending.add(picture)
  }
  await Promise.all(settling)
  return pending
}
