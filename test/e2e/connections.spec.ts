import { readFileSync } from 'node:fs'
import { buildAudio, buildCover } from '../fixtures/audio'
import { buildEpub } from '../fixtures/epub'
import { manyItems, startAudiobookshelf } from '../support/audiobookshelf'
import { sendJson, startStandIn } from '../support/standIn'
import { button, expect, expectAccessible, openTab, shown, test } from './app'
import { probeAudio } from './audioProbe'
import { importBook } from './importBook'
import { logInToServer } from './serverLogin'
import { readStored } from './storedRecords'

const epub = Buffer.from(buildEpub({ title: 'The Printed Text' }))

function audiobook() {
  const track = { bytes: readFileSync(buildAudio({ name: 'part.mp3', seconds: 60 })), seconds: 60 }
  const chapters = [
    { title: 'Harbour', start: 0 },
    { title: 'Open Sea', start: 90 },
  ]
  const cover = readFileSync(buildCover())
  return { id: 'sea', title: 'A Sea Story', tracks: [track, track], chapters, cover, epub }
}

test('check 11: a server’s book streams, and its items grey out when it stops', async ({
  page,
}) => {
  const shelf = await startAudiobookshelf([audiobook(), ...manyItems(120)])
  const audio = await probeAudio(page)
  await logInToServer(page, `${shelf.url}/audiobookshelf/`)
  await button(page, /^A Sea Story/).click()
  await button(page, /^Stream/).click()
  await expect.poll(async () => (await audio()).ms).toBeGreaterThan(500)

  // The second chapter starts inside the second track, after the token has run out.
  shelf.state.access = 'expired'
  await button(page, 'Next chapter').click()
  await expect.poll(async () => (await audio()).ms).toBeGreaterThan(30_500)
  expect(shelf.requests.at(-1).url.pathname).toMatch(/\/public\/session\/.+\/track\/2$/)
  await button(page, 'Pause').click()
  await button(page, 'Close player').click()

  await page.getByLabel('Search the server').fill('00117')
  await expect(button(page, /^Volume 00117/)).toBeEnabled()
  await button(page, 'Clear search').click()
  await expectAccessible(page)
  expect(JSON.stringify(await readStored(page))).not.toMatch(/access-|refresh-/)

  await shelf.stop()
  await expect(button(page, /^A Sea Story/)).toBeDisabled()
  await page.reload()
  await expect(shown(page, 'Offline')).toBeVisible()
  await expect(button(page, /^A Sea Story/)).toHaveCSS('opacity', '0.4')
})

test('a download plays after logout, and a second server needs Pro', async ({ page }) => {
  const shelf = await startAudiobookshelf([audiobook()])
  const audio = await probeAudio(page)
  await logInToServer(page, shelf.url)
  shelf.state.stallsFiles = true
  await button(page, /^A Sea Story/).click()
  await button(page, /^Download/).click()
  await expect(shown(page, 'The Printed Text')).toBeVisible()
  await expect(shown(page, /^[1-9]\d* kB of/)).toBeVisible()
  await button(page, 'Cancel download').click()
  shelf.state.stallsFiles = false
  await button(page, 'Download').click()
  await expect(shown(page, /Downloading|Streamed from/)).toHaveCount(0)
  const bookUrl = page.url()

  await page.goto('/servers')
  await button(page, 'Log out').click()
  await expect.poll(() => shelf.state.refresh).toBe('')
  await shelf.stop()
  await button(page, 'Add another server').click()
  await expect(button(page, 'Restore Purchases')).toBeVisible()
  await page.goto(bookUrl)
  await button(page, /^Chapter 2: Open Sea/).click()
  await expect.poll(async () => (await audio()).ms).toBeGreaterThan(30_500)
})

test('a server that shuts the browser out is explained', async ({ page, appUrl }) => {
  const shelf = await startAudiobookshelf([], { allowsPages: false })
  await logInToServer(page, shelf.url)
  await expect(shown(page, `add ${appUrl} to Allowed CORS Origins`)).toBeVisible()
  await shelf.stop()
})

test('public-domain text is found, paged and attached, with lookups on only', async ({ page }) => {
  const closed = await startStandIn((_, response) => response.end(epub), { allowsPages: false })
  const result = (title, host) => ({
    title,
    authors: [{ name: 'Homer' }],
    translators: [{ name: 'Butler, Samuel' }],
    languages: ['en'],
    formats: { 'application/epub+zip': `${host}/1.epub` },
  })
  const catalogue = await startStandIn(({ url }, response) => {
    if (url.pathname === '/1.epub') return response.end(epub)
    const isFirst = !url.searchParams.has('page')
    const results = [
      isFirst ? result('Shut Odyssey', closed.url) : result('Open Odyssey', catalogue.url),
    ]
    sendJson(response, { next: isFirst ? `${url}&page=2` : null, results })
  })
  const id = await importBook(page, {
    audio: [buildAudio({ title: 'The Odyssey (Unabridged)', author: 'Homer' })],
  })
  await button(page, 'Find public-domain text').click()
  await button(page, 'Turn on lookups').click()
  await expect(page.getByLabel('Title and author')).toHaveValue('The Odyssey Homer')
  await page.goto('/settings')
  await page.getByLabel('Book catalogue address').fill(catalogue.url)
  await openTab(page, 'Library')
  await page.goto(`/book/${id}/find-text`)

  await button(page, 'Search Project Gutenberg').click()
  await button(page, /Shut Odyssey.*translated by Butler, Samuel · EN/).click()
  await expect(button(page, 'Open link')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'More results').click()
  await button(page, /^Open Odyssey/).click()
  await expect(shown(page, 'EPUB attached')).toBeVisible()
  const search = '?search=The%20Odyssey%20Homer&mime_type=application%2Fepub%2Bzip&copyright=false'
  expect(catalogue.requests.map(({ url }) => url.search)).toEqual([search, `${search}&page=2`, ''])
  await Promise.all([catalogue.stop(), closed.stop()])
})

test('a refusing or slow backend leaves the user signed out, and says so', async ({ page }) => {
  const backend = await startStandIn(({ url, body }, response) => {
    if (url.pathname === '/auth/logout') return sendJson(response, {})
    const { password, email } = JSON.parse(body)
    if (password === 'right') sendJson(response, { token: 'session-token', userId: 'u1', email })
    else if (password === 'wrong') sendJson(response, {}, 401)
  })
  const signIn = async (password) => {
    await page.getByLabel('Password').fill(password)
    await button(page, 'Sign in').click()
  }
  await page.clock.install()
  await page.reload()
  await openTab(page, 'Settings')
  await button(page, /^Account sign-in/).click()
  await page.getByLabel('Account service address').fill(backend.url)
  await page.getByLabel('Email').fill('reader@example.org')
  await signIn('wrong')
  await button(page, 'Connect').click()
  await expect(shown(page, 'Wrong email or password')).toBeVisible()
  await signIn('slow')
  await expect.poll(() => backend.requests.length).toBe(2)
  await page.clock.fastForward(10_000)
  await expect(shown(page, 'took too long')).toBeVisible()
  await expectAccessible(page)

  await signIn('right')
  await expect(shown(page, 'Signed in')).toBeVisible()
  expect(JSON.stringify(await readStored(page))).not.toContain('session-token')
  await button(page, 'Sign out').click()
  await expect
    .poll(() => backend.requests.at(-1).headers.authorization)
    .toBe('Bearer session-token')
  await backend.stop()
})

test('check 12: pause on the watch pauses the phone; stale and unknown commands do not', async ({
  page,
}) => {
  const audio = await probeAudio(page)
  await importBook(page, { audio: [buildAudio({ title: 'Wrist', seconds: 120, chapters: 2 })] })
  await button(page, 'Play').click()
  await expect.poll(async () => (await audio()).ms).toBeGreaterThan(300)

  /** Gives the phone's answer, which follows whatever state the command published. */
  const press = (command, ageMs = 0) =>
    page.evaluate(
      async ([command, ageMs]) => {
        const radio = new BroadcastChannel('margent-watch')
        radio.postMessage({ command, sentAtMs: Date.now() - ageMs })
        const { data } = await new Promise((resolve) => (radio.onmessage = resolve))
        radio.close()
        return data
      },
      [command, ageMs],
    )

  expect(await press('pause', 6000)).toMatchObject({ title: 'Wrist', playing: true })
  expect(await press('toggle')).toMatchObject({ playing: true })
  await press('nextChapter')
  await expect.poll(async () => (await audio()).ms).toBeGreaterThan(60_000)
  await press('pause')
  // Already by the time of the answer, so no clock is needed.
  expect((await audio()).paused).toBe(true)
  expect(await press('status')).toMatchObject({ chapter: 'Chapter 2', playing: false })
})
