import { readFileSync } from 'node:fs'
import { sendJson, startStandIn } from '../support/standIn'
import { button, expect, expectAccessible, openTab, shown, test } from './app'
import { bookRecord, noteRecord, readRecords, readStored, writeRecords } from './storedRecords'

const KEY = 'sk-stand-in-key'

test.beforeEach(async ({ page }) => {
  await writeRecords(page, {
    ...bookRecord('tides', 'On Tides', 'A. Writer'),
    ...bookRecord('bees', 'Bees'),
    ...noteRecord('tides', 'moon', { quote: 'The moon pulls.', body: 'Gravité', audioMs: 65_000 }),
    ...noteRecord('tides', 'diary', { body: 'Private thoughts' }),
    ...noteRecord('bees', 'dance', { body: 'The waggle dance' }),
  })
  await page.reload()
})

/** A provider that does what `behaviour.now` says. */
async function connectProvider(page, behaviour) {
  const provider = await startStandIn(({ headers }, response) => {
    if (headers.authorization !== `Bearer ${KEY}`) return sendJson(response, {}, 401)
    if (behaviour.now === 'hang') return response.writeHead(200).write('{"choices":')
    sendJson(response, { choices: [{ message: { content: behaviour.now } }] })
  })
  await openTab(page, 'Settings')
  await button(page, /^AI provider/).click()
  await page.getByLabel('Base URL').fill(`${provider.url}/v1/chat/completions`)
  await page.getByLabel('Model name').fill('stand-in')
  await page.getByLabel('API key').fill('wrong')
  await button(page, 'Test').click()
  await expect(shown(page, 'Check your API key')).toBeVisible()
  await page.getByLabel('API key').fill(KEY)
  await button(page, 'Test').click()
  await expect(shown(page, 'The provider answered')).toBeVisible()
  await button(page, 'Save').click()
  return provider
}

test('check 8: Again makes a due card due tomorrow, and lowers its ease by 0.2', async ({
  page,
}) => {
  await page.clock.setFixedTime(new Date(2027, 1, 28, 23, 50))
  // A clock that is swapped under a running page can strand its timers.
  await page.reload()
  await openTab(page, 'Flashcards')
  await button(page, 'New card').click()
  await page.getByRole('radio', { name: 'On Tides' }).click()
  await page.getByLabel('Front').fill('What makes a spring tide?')
  await button(page, 'Save').click()
  await expect(shown(page, 'Write the back of the card')).toBeVisible()
  await button(page, 'Close').click()
  await button(page, 'Cancel').click()
  await page.getByRole('textbox', { name: 'Back' }).fill('Sun and moon in line')
  await button(page, 'Save').click()

  await button(page, /On Tides.*1 due/).click()
  await button(page, 'Review 1 card').click()
  await expect(shown(page, 'Sun and moon in line')).toHaveCount(0)
  await button(page, 'Reveal').click()
  await expect(button(page, 'Easy, 4 days')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Again, 1 day').click()
  await button(page, 'Done').click()
  await expect(shown(page, 'Due tomorrow · ease 2.30')).toBeVisible()
  expect(await readRecords(page, 'card')).toMatchObject([{ dueAt: '2027-03-01', easeFactor: 2.3 }])
})

test('check 9: generating opens the paywall, and goes on after the purchase', async ({ page }) => {
  const cards = [
    { item: 1, front: 'What pulls?', back: 'The moon' },
    { front: 'Bad', back: 'Card' },
  ]
  const provider = await connectProvider(page, {
    now: `\`\`\`json\n${JSON.stringify(cards)}\n\`\`\``,
  })
  await openTab(page, 'Flashcards')
  await button(page, /On Tides/).click()
  await button(page, 'Generate from notes').click()
  await page.getByRole('checkbox', { name: /Private thoughts/ }).click()
  provider.requests.length = 0
  await button(page, 'Generate flashcards').click()
  await expect(button(page, 'Restore Purchases')).toBeVisible()
  expect(provider.requests).toEqual([])
  await button(page, 'Buy').click()

  await button(page, 'Leave out').last().click()
  await page.getByLabel('Front').fill('What pulls the sea?')
  expect(await readRecords(page, 'card')).toEqual([])
  await button(page, 'Save 1 card').click()
  await expect(button(page, 'Review 1 card')).toBeVisible()
  expect(await readRecords(page, 'card')).toMatchObject([
    { front: 'What pulls the sea?', back: 'The moon', noteId: 'moon' },
  ])
  expect(provider.requests.map(({ body }) => JSON.parse(body))).toEqual([
    {
      model: 'stand-in',
      messages: [
        { role: 'system', content: expect.not.stringContaining('Tides') },
        { role: 'user', content: '1.\nQuote: The moon pulls.\nNote: Gravité' },
      ],
    },
  ])
  await provider.stop()
})

test('Ask AI shows only with a provider, keeps the draft on a hang, and hides the key', async ({
  page,
}) => {
  const editMoonNote = async () => {
    await openTab(page, 'Notes')
    await page.getByLabel('Search notes').fill('GRAVITE')
    await expect(button(page, 'Edit note')).toHaveCount(1)
    await button(page, 'Edit note').click()
  }
  await editMoonNote()
  await expect(button(page, 'Make a flashcard')).toBeVisible()
  await expect(button(page, 'Ask AI')).toHaveCount(0)
  await button(page, 'Close').click()

  const behaviour = { now: 'It is <b>gravity</b>.' }
  const provider = await connectProvider(page, behaviour)
  await page.clock.install()
  await page.goto('/')
  await editMoonNote()
  await button(page, 'Ask AI').click()
  await button(page, 'Explain').click()
  await button(page, 'Add to note').click()
  behaviour.now = 'hang'
  const asked = provider.requests.length
  await button(page, 'Summarise').click()
  await expect.poll(() => provider.requests.length).toBe(asked + 1)
  await page.clock.fastForward(30_000)
  await expect(shown(page, 'Provider not responding')).toBeVisible()
  await expect(page.getByLabel('Your note')).toHaveValue('Gravité\n\nIt is <b>gravity</b>.')
  await expectAccessible(page)

  // The app is closed without Save.
  await page.goto('/notes')
  await expect(shown(page, 'It is <b>gravity</b>.')).toBeVisible()
  expect(JSON.stringify(await readStored(page))).not.toContain(KEY)
  expect(JSON.stringify(await page.context().storageState({ indexedDB: true }))).not.toContain(KEY)
  await provider.stop()
})

test('notes filter by book, export with Pro, and leave their cards behind', async ({ page }) => {
  await openTab(page, 'Notes')
  await expect(button(page, 'Edit note')).toHaveCount(3)
  await expectAccessible(page)
  await page.getByRole('radio', { name: 'Bees' }).click()
  await expect(button(page, 'Edit note')).toHaveCount(1)
  await button(page, 'Export').click()
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Buy').click()])
  expect(download.suggestedFilename()).toBe('Bees notes.md')
  expect(readFileSync(await download.path(), 'utf8')).toBe(
    '# Bees\n\n## Note\n\nThe waggle dance\n',
  )

  await button(page, 'Edit note').click()
  await button(page, 'Make a flashcard').click()
  await page.getByLabel('Front').fill('How do bees give directions?')
  await button(page, 'Save').click()
  await button(page, 'Delete').click()
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click()
  await expect(button(page, 'Edit note')).toHaveCount(2)
  expect(await readRecords(page, 'card')).toMatchObject([{ back: 'The waggle dance' }])
})
