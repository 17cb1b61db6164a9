import type { Locator, Page } from '@playwright/test'
import type { SectionSpec } from '../fixtures/epub'
import { HOSTILE_BODY, HOSTILE_CSS } from '../fixtures/hostileStyle'
import { button, expect, expectAccessible, shown, test } from './app'
import { pickWith } from './importBook'
import { colorsDrawn, facesDrawn, nameOfColor } from './painted'
import { epubFile, openInReader, readerIsReady, section } from './readerPage'

const HOSTILE = { head: `<style>${HOSTILE_CSS}</style>`, body: HOSTILE_BODY }
const PROSE_IDS = ['plain', 'specific', 'layered', 'inline', 'tag', 'box', 'inverse', 'far']
const DARK_PAGE = '#1b1a18'

const inBook = (page: Page, id: string) => section(page, 1).locator(`#${id}`)
const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true })
const pixels = (element: Locator, property: string) =>
  element.evaluate(
    (node, name) => parseFloat(getComputedStyle(node).getPropertyValue(name)),
    property,
  )

async function choose(page: Page, ...names: string[]) {
  for (const name of names) await radio(page, name).click()
}

async function slideToEnd(page: Page, name: string) {
  await page.getByRole('slider', { name }).press('End')
}

const read = (page: Page, chapter: SectionSpec) =>
  openInReader(page, epubFile({ sections: [chapter] }))

const openSheet = (page: Page) => button(page, 'Display').click()

/** Tall enough to show the whole hostile chapter above the sheet. */
const TALL = { width: 700, height: 3600 }

test('settings win over a hostile publisher, and its text keeps its meaning', async ({ page }) => {
  await page.setViewportSize(TALL)
  await read(page, HOSTILE)
  const at = (id: string) => inBook(page, id)
  for (const id of PROSE_IDS) {
    await expect(at(id), id).toHaveCSS('font-size', '19px')
    await expect(at(id), id).toHaveCSS('line-height', '34.2px')
  }
  await expect(at('specific')).toHaveCSS('text-align', 'start')
  expect(new Set(await facesDrawn(page, PROSE_IDS))).toEqual(new Set(['LibreBaskerville-Regular']))
  const sizes = await Promise.all(
    ['h1', 'h2', 'td', 'sup'].map((id) => pixels(at(id), 'font-size')),
  )
  expect(sizes).toEqual([26.6, 23.75, 19, 14.25])
  for (const id of ['code', 'pre']) await expect(at(id)).toHaveCSS('font-family', /monospace/)
  await expect(at('th')).toHaveCSS('font-weight', '700')
  await expect(at('centred')).toHaveCSS('text-align', 'center')
  for (const id of ['box', 'far']) {
    const fits = (node: HTMLElement) =>
      node.scrollHeight <= node.clientHeight && node.offsetLeft + node.scrollWidth <= innerWidth
    expect(await at(id).evaluate(fits), id).toBe(true)
  }

  await openSheet(page)
  await expectAccessible(page)
  await choose(page, 'Dark')
  await expect.poll(async () => (await colorsDrawn(at('plain'))).ground).toBe(DARK_PAGE)
  for (const id of [...PROSE_IDS, 'h1', 'link', 'pre', 'td']) {
    expect((await colorsDrawn(at(id))).contrast, id).toBeGreaterThan(4.5)
  }
  const { inkedPixels } = await colorsDrawn(at('layered'))
  await page.getByRole('switch', { name: 'Heavier text' }).click()
  await expect
    .poll(async () => (await colorsDrawn(at('layered'))).inkedPixels)
    .toBeGreaterThan(inkedPixels * 1.15)

  await button(page, 'Larger text').click()
  await choose(page, 'Spacing', 'Justified')
  for (const name of ['Line', 'Letter', 'Word', 'Paragraph']) {
    await slideToEnd(page, `${name} spacing`)
  }
  await expect(at('specific')).toHaveCSS('margin-bottom', '50px')
  const spaced = { 'line-height': '40px', 'letter-spacing': '6px', 'word-spacing': '20px' }
  for (const [name, value] of Object.entries({
    ...spaced,
    'text-align': 'justify',
    hyphens: 'auto',
  })) {
    await expect(at('inline'), name).toHaveCSS(name, value)
  }
  await expect(at('verse')).toHaveCSS('text-align', 'start')
  await expect(at('verse')).toHaveCSS('margin-bottom', '0px')
  await expect(at('arabic')).toHaveCSS('letter-spacing', 'normal')

  await choose(page, 'Page')
  await page.getByRole('switch', { name: 'Publisher’s style' }).click()
  await expect(at('specific')).toHaveCSS('font-size', '30px')
  await expect(at('plain')).toHaveCSS('font-family', '"Times New Roman"')
  expect((await colorsDrawn(at('inverse'))).ground).toBe('#000022')
  for (const id of ['specific', 'box']) {
    expect((await colorsDrawn(at(id))).contrast, id).toBeGreaterThanOrEqual(4.5)
  }

  await button(page, 'Reset to defaults').click()
  await expect(at('specific')).toHaveCSS('font-size', '19px')
  await button(page, 'Undo').click()
  await expect(at('specific')).toHaveCSS('font-size', '30px')
})

test('each font is drawn with its own four faces, as is a file of your own', async ({ page }) => {
  await read(page, HOSTILE)
  await openSheet(page)
  await radio(page, 'Lora, Pro').click()
  await button(page, 'Buy').click()
  await expect(inBook(page, 'plain')).toHaveCSS('font-family', /lora/)
  await expect(radio(page, 'Lora')).toBeChecked()
  await page.reload()
  await readerIsReady(page)
  await openSheet(page)
  const faces = () => facesDrawn(page, ['plain', 'em', 'strong', 'both', 'named'])
  const names = ['Lora', 'Inter', 'Atkinson Hyperlegible', 'Lexend', 'OpenDyslexic', 'Literata']
  for (const name of [...names, 'Source Serif 4', 'Libre Baskerville']) {
    await choose(page, name)
    const italic = name === 'Lexend' ? '' : '-?Italic'
    const styles = ['Regular', italic || 'Regular', 'Bold', `Bold${italic}`, italic || 'Regular']
    const family = name.replaceAll(' ', '')
    await expect
      .poll(faces)
      .toEqual(styles.map((style) => expect.stringMatching(`^${family}-?${style}$`)))
  }
  await choose(page, 'Publisher’s font')
  await expect.poll(async () => (await faces())[0]).toBe('system')

  const geist = 'node_modules/@expo-google-fonts/geist-mono/400Regular/GeistMono_400Regular.ttf'
  await pickWith(page, 'Use a font file', geist)
  await expect(radio(page, 'GeistMono 400Regular')).toBeChecked()
  await pickWith(page, 'Replace your font file', 'package.json')
  await expect(shown(page, 'This is not a font')).toBeVisible()
  await page.reload()
  await readerIsReady(page)
  expect((await faces())[0]).toBe('GeistMono-Regular')
})

test('the same sentence stays on screen through each change, and on rotating', async ({ page }) => {
  const sentence = (number: number) =>
    `<span id="s${number}">Ship ${number} came in on the evening tide and lay at anchor. </span>`
  const paragraphs = Array.from({ length: 60 }, (_, index) =>
    [0, 1, 2, 3].map((offset) => sentence(index * 4 + offset)).join(''),
  )
  await read(page, { body: `<h1 id="h1">Ships</h1><p>${paragraphs.join('</p><p>')}</p>` })
  await openSheet(page)
  const kept = inBook(page, 's120')
  await kept.evaluate((node) => node.scrollIntoView())

  const changes: [string, string, () => Promise<void>][] = [
    ['font-size', '28px', () => choose(page, 'Large print')],
    ['font-family', 'openDyslexic', () => choose(page, 'OpenDyslexic')],
    ['letter-spacing', '2.4px', () => choose(page, 'Dyslexia')],
    ['word-spacing', '20px', () => choose(page, 'Spacing').then(() => slideToEnd(page, 'Word'))],
  ]
  for (const [property, value, change] of changes) {
    await change()
    await expect(kept).toHaveCSS(property, new RegExp(value))
    await expect(kept).toBeInViewport()
  }
  const body = kept.locator('xpath=ancestor::body')
  await choose(page, 'Page')
  await slideToEnd(page, 'Margins')
  await expect(body).toHaveCSS('padding-left', '78px')
  await expect(kept).toBeInViewport()
  await choose(page, 'Pages')
  await expect(body).not.toHaveCSS('column-width', 'auto')
  await expect(kept).toBeInViewport()
  await page.setViewportSize({ width: 844, height: 390 })
  await expect.poll(() => pixels(body, 'column-width')).toBeGreaterThan(390)
  await expect(kept).toBeInViewport()
})

test('a fixed page is toned down in the dark theme, and stays readable', async ({ page }) => {
  await openInReader(
    page,
    epubFile({
      metadata: '<meta property="rendition:layout">pre-paginated</meta>',
      sections: [
        {
          head: '<meta name="viewport" content="width=390, height=600"/>',
          body: '<h1 id="plain">Black on white</h1>',
        },
      ],
    }),
  )
  const drawn = () => colorsDrawn(inBook(page, 'plain'))
  const papers = { white: '#ffffff', grey: '#a6a6a6', dimmed: '#7d7d7d' }
  const paper = async () => nameOfColor((await drawn()).ground, papers)
  expect(await paper()).toBe('white')
  await openSheet(page)
  await choose(page, 'Dark')
  await expect.poll(paper).toBe('grey')
  await choose(page, 'Page')
  await slideToEnd(page, 'Dimming')
  await expect.poll(paper).toBe('dimmed')
  expect((await drawn()).contrast).toBeGreaterThan(4.5)
})

test('the defaults screen previews a change, and follows the system', async ({ page }) => {
  await page.goto('/settings/reading')
  const preview = page.getByRole('figure', { name: 'Preview' })
  await choose(page, 'Dyslexia', 'System')
  await expect(preview.getByText('The lamp')).toHaveCSS('font-family', /lexend/)
  await expect(preview.getByText('The lamp')).toHaveCSS('letter-spacing', '2.4px')
  await expectAccessible(page)
  await page.emulateMedia({ colorScheme: 'dark' })
  await expect.poll(async () => (await colorsDrawn(preview)).ground).toBe(DARK_PAGE)
  await page.reload()
  await expect(radio(page, 'Dyslexia')).toBeChecked()
})
