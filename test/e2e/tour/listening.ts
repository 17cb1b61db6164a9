import { buildAudio } from '../../fixtures/audio'
import { epubFile, readerIsReady, tapWords } from '../readerPage'
import { writeRecords } from '../storedRecords'
import { AUTHOR, TITLE, type Guide } from './guide'

const CHAPTERS = ['In Which the Moon Is Found to Have Opinions About the Sea', 'Neaps', 'Springs']
const SENTENCE = 'The tide rises twice a day, and twice it falls away again. '

/** From an empty library through Import, Book Detail and the Player to the Reader. */
export async function listening({ page, press, use, see, type, sheet, screen }: Guide) {
  async function pick(opener: string, path: string) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(opener)])
    await chooser.setFiles(path)
  }
  const chapters = CHAPTERS.map((title, index) => ({ title, startMs: index * 600_000 }))
  const sections = CHAPTERS.map((title) => ({
    title,
    body: `<h1>${title}</h1><p>${SENTENCE.repeat(30)}</p>`,
  }))
  const epub = epubFile({ title: TITLE, sections })
  await writeRecords(page, { 'settings/alignment': { automatic: false } })
  await page.reload()

  await see('empty library', 'Import your first audiobook')
  await press('Import')
  await see('import', 'Choose audio files')
  await pick(
    'Choose audio files',
    buildAudio({ title: TITLE, author: AUTHOR, seconds: 1800, chapters }),
  )
  await pick('Add an EPUB', epub)
  await page.getByRole('button', { name: 'Leave out the EPUB' }).waitFor()
  await see('import preview', 'Add to library')
  await press('Add to library')
  await see('book', 'Chapter pairing')
  await screen('pairing', 'Chapter pairing')
  await press('More')
  await see('book actions', 'Book actions')
  await press('Delete')
  await see('confirm', 'Your original files stay')
  await press('Cancel')
  await press('More')
  await press('Edit metadata')
  await page.getByRole('dialog').waitFor({ state: 'detached' })
  await see('edit', 'Save')
  await press(/^(Back|Close)$/)

  await press('Play')
  await press('Pause')
  await see('player', 'Chapter 1 of 3')
  await sheet('chapters', /^Chapters/)
  await sheet('speed', /^Speed/)
  await sheet('sleep', /^Sleep/)
  await press(/^Sleep/)
  await press('15 min')
  await page.getByRole('dialog').waitFor({ state: 'detached' })
  await sheet('sleep running', /^Sleep/)
  await sheet('places', 'Recent places')
  await press(/^Read along/)
  await readerIsReady(page)
  await see('reader', TITLE)
  await sheet('display', 'Display')
  await sheet('contents', 'Contents')
  await press('Search the book')
  await type('Words in the book', 'tide')
  await see('search', '90 results')
  await press('Close')
  await page.getByRole('dialog').waitFor({ state: 'detached' })

  await tapWords(page, 'tide rises')
  await see('passage', 'Play from here')
  await use(page.getByRole('toolbar', { name: 'Passage' }).getByRole('button', { name: 'Note' }))
  await see('new note', 'Make a flashcard')
  await page.goto('/')
  await page.getByRole('region', { name: 'Mini player' }).waitFor()
  await see('library', TITLE)
  await sheet('sort', 'Sort')
}
