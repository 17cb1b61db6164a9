import { readFileSync } from 'node:fs'
import { buildCover } from '../fixtures/audio'
import { button, expect, expectAccessible, openTab, shown, test } from './app'
import { probeAudio } from './audioProbe'
import {
  bookFrame,
  epubFile,
  marked,
  openInReader,
  readerIsReady,
  scrollText,
  section,
  selectWords,
  tapWords,
  textOnScreen,
} from './readerPage'
import { readRecords, writeRecords } from './storedRecords'

/** Every word names its chapter and paragraph, as c2p17. */
const paragraphs = (chapter, count) =>
  Array.from(
    { length: count },
    (_, index) => `<p id="p${index}">${`Word c${chapter}p${index} goes here. `.repeat(4)}</p>`,
  ).join('')

const novel = () =>
  epubFile({
    sections: [1, 2, 3, 4, 5, 6].map(
      (chapter) => `<h1>Heading${chapter}</h1>${paragraphs(chapter, chapter === 3 ? 60 : 8)}`,
    ),
    contents: [
      { title: 'Part One', href: 'c1.xhtml', children: [{ title: 'Second', href: 'c2.xhtml' }] },
      {
        title: 'Part Two',
        href: 'c3.xhtml',
        children: [{ title: 'Midway', href: 'c3.xhtml#p30' }],
      },
      { title: 'Last', href: 'c6.xhtml' },
    ],
  })

const firstLabel = async (page) => /c\dp\d+/.exec(await textOnScreen(page))?.[0]
const onScreen = (page) => expect.poll(() => textOnScreen(page))

async function goToEntry(page, title) {
  await button(page, 'Contents').click()
  await button(page, title).click()
}

test('contents, slider and search move the text, with a way back, and never the audio', async ({
  page,
}) => {
  const audio = await probeAudio(page)
  await openInReader(page, novel())
  await goToEntry(page, 'Midway')
  await onScreen(page).toMatch(/^Word c3p30/)
  await button(page, 'Contents').click()
  await expect(button(page, 'Midway, current')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Close').click()

  await page.getByRole('slider', { name: 'Position in the book' }).press('End')
  await onScreen(page).toContain('c6p7')
  await expectAccessible(page)
  await button(page, 'Back to where you were').click()
  await onScreen(page).toMatch(/^Word c3p30/)

  await button(page, 'Search the book').click()
  await page.getByLabel('Words in the book').fill('C5P3 GOES')
  await expect(shown(page, '4 results')).toBeVisible()
  await expectAccessible(page)
  await button(page, /^\d+% · Midway/)
    .first()
    .click()
  await onScreen(page).toContain('c5p3')
  expect(await marked(page, 'found')).toEqual(['c5p3 goes'])
  expect((await audio()).ms).toBe(0)
})

test('scrolling runs on through sections both ways, and twenty reopenings keep the place', async ({
  page,
}) => {
  await openInReader(page, novel())
  await goToEntry(page, 'Last')
  await expect(async () => {
    await scrollText(page, -600)
    expect(await textOnScreen(page)).toMatch(/c4p7.*Heading5|c4p\d/)
  }).toPass({ intervals: [150] })
  await scrollText(page, 333)
  await expect(button(page, 'Contents')).toHaveCount(0)
  await button(page, 'Show the reader’s controls').click()

  const isSaved = async () => {
    const [{ cfi }] = await readRecords(page, 'readingPlace')
    const [, step, paragraph] = /\/6\/(\d+)!\/4\/(\d+)/.exec(cfi) ?? []
    const first = /c(\d)p(\d+)/.exec(await textOnScreen(page))
    return step / 2 === +first[1] && Math.abs(paragraph / 2 - 2 - first[2]) <= 1
  }
  await expect.poll(isSaved).toBe(true)
  const reopen = async () => {
    await button(page, 'Back').click()
    await button(page, 'Read').click()
    await readerIsReady(page)
    return [await textOnScreen(page), await readRecords(page, 'readingPlace')]
  }
  const first = await reopen()
  for (let count = 1; count < 20; count++) await reopen()
  const [text, places] = await reopen()
  expect([text.slice(0, 120), places]).toEqual([first[0].slice(0, 120), first[1]])
})

test('pages turn by tap, key and swipe, miss no word, and keep the sentence on rotation', async ({
  page,
}) => {
  await writeRecords(page, { 'settings/reader': { flow: 'pages' } })
  await page.reload()
  await openInReader(page, novel())
  const touch = await page.context().newCDPSession(page)
  async function swipe(fromX, toX) {
    await touch.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x: fromX, y: 300 }],
    })
    for (const x of [(fromX + toX) / 2, toX]) {
      await touch.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{ x, y: 300 }],
      })
    }
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
  }
  async function turn(how) {
    const [{ cfi }] = await readRecords(page, 'readingPlace')
    await how()
    await expect.poll(async () => (await readRecords(page, 'readingPlace'))[0].cfi).not.toBe(cfi)
    return textOnScreen(page)
  }

  await expect.poll(() => readRecords(page, 'readingPlace')).toHaveLength(1)
  const pages = [await textOnScreen(page)]
  const ways = [
    () => page.mouse.click(380, 300),
    () => page.keyboard.press('ArrowRight'),
    () => swipe(300, 100),
  ]
  while (!pages.at(-1).includes('c3p9')) pages.push(await turn(ways[(pages.length - 1) % 3]))
  const book = [1, 2, 3]
    .map(
      (chapter) =>
        `Heading${chapter} ${paragraphs(chapter, chapter === 3 ? 60 : 8).replace(/<.*?>/g, '')}`,
    )
    .join('')
  expect(book.startsWith(pages.join(' '))).toBe(true)
  expect(await turn(() => swipe(100, 300))).toBe(pages.at(-2))

  const label = await firstLabel(page)
  for (const size of [
    { width: 844, height: 390 },
    { width: 390, height: 844 },
  ]) {
    await page.setViewportSize(size)
    await onScreen(page).toContain(label)
  }
  await onScreen(page).toBe(pages.at(-2))
})

test('a footnote opens in place, a link has a way back, a picture zooms, a table scrolls', async ({
  page,
}) => {
  const cells = Array.from({ length: 12 }, (_, index) => `<td>Column${index}</td>`).join('')
  await openInReader(
    page,
    epubFile({
      sections: [
        `<p>A claim.<a href="c3.xhtml#n1"><sup>1</sup></a> See <a href="c2.xhtml#p20">the appendix</a>.</p>
       <table><tr>${cells}</tr></table><img src="plate.png" alt="A plate"/>`,
        paragraphs(2, 40),
        {
          body: '<p><a id="n1" href="c1.xhtml">1</a> The source of the claim. ↩</p>',
          linear: false,
        },
      ],
      resources: { 'plate.png': readFileSync(buildCover('plate.png')) },
    }),
  )
  await section(page, 1).getByRole('link', { name: '1', exact: true }).click()
  await expect(page.getByRole('dialog')).toContainText('1 The source of the claim.')
  await button(page, 'Close').click()
  await section(page, 1).getByRole('link', { name: 'the appendix' }).click()
  await onScreen(page).toMatch(/^Word c2p20/)
  await button(page, 'Back to where you were').click()
  await onScreen(page).toContain('A claim.')

  const reach = await section(page, 1)
    .locator('table')
    .evaluate((table) => {
      table.scrollLeft = 9999
      return [table.scrollLeft > 200, table.getBoundingClientRect().right <= innerWidth]
    })
  expect(reach).toEqual([true, true])
  await section(page, 1).getByAltText('A plate').click()
  const zoomed = (await bookFrame(page)).getByRole('dialog')
  await zoomed.getByAltText('A plate').click()
  await expect
    .poll(async () => (await zoomed.getByAltText('A plate').boundingBox()).width)
    .toBeGreaterThan(900)
  await zoomed.getByRole('button', { name: 'Close picture' }).click()
  await expect(zoomed).toHaveCount(0)
})

test('check 7: a note on selected text is listed, and leads back to its passage', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await openInReader(page, novel())
  await goToEntry(page, 'Midway')
  await onScreen(page).toContain('c3p31')
  await tapWords(page, 'c3p31')
  await button(page, 'Copy').click()
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Word c3p31 goes here.')

  await selectWords(page, 'c3p32 goes')
  await button(page, 'Note').click()
  await page.getByLabel('Your note').fill('Worth a second look')
  await button(page, 'Save').click()
  await expect.poll(() => marked(page, 'noted')).toEqual(['c3p32 goes'])
  await goToEntry(page, 'Part One')
  await onScreen(page).toContain('Heading1')

  await page.goto('/')
  await openTab(page, 'Notes')
  await button(page, 'c3p32 goes Worth a second look').click()
  await readerIsReady(page)
  await onScreen(page).toContain('c3p32')
  expect(await marked(page, 'found')).toEqual(['c3p32 goes'])
  await button(page, 'Back to where you were').click()
  await onScreen(page).toContain('Heading1')
})

for (const flow of ['scroll', 'pages']) {
  test(`keys alone read, choose a sentence, and get in and out of the text, in ${flow}`, async ({
    page,
  }) => {
    const audio = await probeAudio(page)
    const link = (name) => `<p><a href="c1.xhtml">${name}</a></p>`
    const sections = [link('Near') + paragraphs(1, 30) + link('Far'), link('Next')]
    await openInReader(page, epubFile({ sections }))
    // The player's keys act on the last book that was played.
    await button(page, 'Play').click()
    await button(page, 'Pause').click()
    await writeRecords(page, { 'settings/reader': { flow } })
    await page.reload()
    await readerIsReady(page)
    const text = (await bookFrame(page)).getByRole('main')
    const press = (key) => page.keyboard.press(key)
    await expect(text).toBeFocused()

    await press('Tab')
    await expect(section(page, 1).getByRole('link', { name: 'Near' })).toBeFocused()
    await press('Tab')
    await expect(page.locator('iframe[title="Book"]')).not.toBeFocused()
    await press('Shift+Tab')
    await expect(text).toHaveCSS('outline-width', '2px')
    expect(await textOnScreen(page)).toMatch(/^Near/)
    await press('Shift+Tab')
    await expect(button(page, 'Display')).toBeFocused()
    await press('Tab')

    await press('Enter')
    await expect.poll(() => marked(page, 'passage')).toEqual(['Near'])
    await press('ArrowDown')
    await expect.poll(() => marked(page, 'passage')).toEqual(['Word c1p0 goes here.'])
    await press('Escape')
    await expect(page.getByRole('toolbar', { name: 'Passage' })).toBeHidden()
    await press('PageDown')
    await onScreen(page).not.toContain('c1p0')
    await press('k')
    await expect.poll(async () => (await audio()).paused).toBe(false)
  })
}
