// What the browser really drew, as against what the styles ask for.
import type { Locator, Page } from '@playwright/test'
import { contrast, toHex, type Rgb } from '../../src/reader/display/color'

/** The name of the face that drew most of the text directly in each element, by its id. */
export async function facesDrawn(page: Page, ids: string[]): Promise<string[]> {
  const session = await page.context().newCDPSession(page)
  await session.send('DOM.enable')
  await session.send('CSS.enable')
  const { root } = await session.send('DOM.getDocument', { depth: -1, pierce: true })
  const flatten = (node: typeof root): (typeof root)[] => [
    node,
    ...[...(node.children ?? []), node.contentDocument ?? []].flat().flatMap(flatten),
  ]
  const nodes = flatten(root)
  const names: string[] = []
  for (const id of ids) {
    const { nodeId } = nodes.find(({ attributes = [] }) =>
      attributes.some((name, index) => name === 'id' && attributes[index + 1] === id),
    )
    const { fonts } = await session.send('CSS.getPlatformFontsForNode', { nodeId })
    const [most] = fonts.sort((a, b) => b.glyphCount - a.glyphCount)
    names.push(most?.isCustomFont ? most.postScriptName : 'system')
  }
  await session.detach()
  return names
}

/** The name of the colour that `hex` is, allowing for the engine's rounding, or else `hex`. */
export function nameOfColor(hex: string, names: Record<string, string>): string {
  const channel = (color: string, at: number) => parseInt(color.slice(at, at + 2), 16)
  const isNear = (other: string) =>
    [1, 3, 5].every((at) => Math.abs(channel(hex, at) - channel(other, at)) <= 3)
  return Object.keys(names).find((name) => isNear(names[name])) ?? hex
}

/** From an element's pixels: its commonest colour, the best contrast on it, and the inked share. */
export async function colorsDrawn(element: Locator) {
  const png = (await element.screenshot()).toString('base64')
  const counts = await element.page().evaluate(async (base64) => {
    const bytes = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0))
    const picture = await createImageBitmap(new Blob([bytes]))
    const canvas = new OffscreenCanvas(picture.width, picture.height).getContext('2d')
    canvas.drawImage(picture, 0, 0)
    const { data } = canvas.getImageData(0, 0, picture.width, picture.height)
    const found = new Map<string, number>()
    for (let at = 0; at < data.length; at += 4) {
      const color = `[${data[at]},${data[at + 1]},${data[at + 2]}]`
      found.set(color, (found.get(color) ?? 0) + 1)
    }
    return [...found].sort((a, b) => b[1] - a[1])
  }, png)
  const colors = counts.map(([color, pixels]) => ({ hex: toHex(JSON.parse(color) as Rgb), pixels }))
  const ground = colors[0].hex
  const inked = colors.filter(({ hex }) => contrast(hex, ground) >= 3)
  return {
    ground,
    contrast: Math.max(...colors.map(({ hex }) => contrast(hex, ground))),
    inkedPixels: inked.reduce((sum, { pixels }) => sum + pixels, 0),
  }
}
