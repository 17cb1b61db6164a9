import type { Page } from '@playwright/test'
import { buildAudio } from '../fixtures/audio'
import { button, press } from './controls'
import { importBook, pickAudio } from './importBook'
import { epubFile, readerIsReady, tapWords } from './readerPage'
import { writeRecords } from './storedRecords'

const TITLE = 'The Remarkably Long Title of a Treatise on Tides, Currents and Other Restless Waters'
const AUTHOR = 'A. Writer, B. Translator and the Society for Very Long Names'
const CHAPTER = 'In Which the Moon Is Found to Have Opinions About the Sea'
const SENTENCE = 'The tide rises twice a day, and twice it falls away again. '

/** Walks through every screen and sheet, with long titles, and calls `look` at each. */
export async function tour(page: Page, look: (name: string) => Promise<void>) {
  const tab = (name: string) => page.getByRole('tab', { name }).click()
  async function visit(name: string, opener: string | RegExp, leaver = 'Close') {
    await press(page, opener)
    await button(page, leaver).first().waitFor()
    await look(name)
    await press(page, leaver)
  }

  await writeRecords(page, {
    'settings/aiProvider': { baseUrl: 'https://ai.invalid', model: 'a-model', enabled: true },
    'settings/alignment': { automatic: false },
  })
  await page.reload()
  await page.getByText('Import your first audiobook').waitFor()
  await look('empty library')
  const chapters = [CHAPTER, 'Neaps', 'Springs'].map((title, index) => ({
    title,
    startMs: index * 600_000,
  }))
  const audio = [buildAudio({ title: TITLE, author: AUTHOR, seconds: 1800, chapters })]
  await press(page, 'Import')
  await look('import')
  await pickAudio(page, audio)
  await page.getByRole('button', { name: 'Add to library' }).waitFor()
  await look('import preview')
  await page.reload()
  const sections = chapters.map(({ title }) => ({
    title,
    body: `<h1>${title}</h1><p>${SENTENCE.repeat(30)}</p>`,
  }))
  const id = await importBook(page, { audio, epub: epubFile({ title: TITLE, sections }) })
  await look('book')
  await visit('book actions', 'More')
  await visit('find text', 'Find public-domain text', 'Back')

  await press(page, 'Play')
  await press(page, 'Pause')
  await look('player')
  await visit('chapters', /^Chapters/)
  await visit('speed', /^Speed/)
  await visit('sleep', /^Sleep/)
  await press(page, /^Read along/)
  await readerIsReady(page)
  await look('reader')
  await visit('display', 'Display')
  await tapWords(page, 'tide rises')
  await page.getByRole('toolbar', { name: 'Passage' }).waitFor()
  await look('passage')
  await page.getByRole('toolbar', { name: 'Passage' }).getByRole('button', { name: 'Note' }).click()
  await page.getByLabel('Your note').fill('Twice, because there is a bulge on the far side too.')
  await look('note')
  await press(page, 'Make a flashcard')
  await look('card')
  await press(page, 'Save')
  await page.getByText('Flashcard saved').waitFor()

  await page.goto('/')
  await page.getByRole('region', { name: 'Mini player' }).waitFor()
  await look('library')
  await tab('Notes')
  await page.getByRole('button', { name: 'Edit note' }).waitFor()
  await look('notes')
  await tab('Flashcards')
  await page.getByText('1 due').waitFor()
  await look('decks')
  await press(page, /1 due/)
  await look('deck')
  await visit('generate', 'Generate from notes', 'Back')
  await press(page, 'Review 1 card')
  await press(page, 'Reveal')
  await look('review')
  await press(page, 'Close')
  await press(page, 'Back')
  await tab('Settings')
  await look('settings')
  await visit('reader defaults', /^Reader defaults/, 'Back')
  await visit('servers', /^Audiobookshelf/, 'Back')
  await visit('provider', /^AI provider/, 'Back')
  await visit('paywall', /^Margent Pro/)
  await visit('licences', /^Licences/, 'Back')
  await page.goto(`/book/${id}/pairing`)
  await page.getByText('Springs').filter({ visible: true }).first().waitFor()
  await look('pairing')
}
