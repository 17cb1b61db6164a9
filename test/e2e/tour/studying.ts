import { sendJson, startStandIn } from '../../support/standIn'
import { bookRecord, noteRecord, writeRecords } from '../storedRecords'
import { AUTHOR, TITLE, type Guide } from './guide'

const QUOTE = 'The tide rises twice a day, and twice it falls away again.'
const BODY = 'Twice, because there is a bulge on the far side too.'

/** Notes, flashcards, the AI provider and the paywall. */
export async function studying({ page, press, see, type, tab, screen }: Guide) {
  const content = JSON.stringify([{ item: 1, front: 'How often does the tide rise?', back: BODY }])
  const provider = await startStandIn((_, response) =>
    sendJson(response, { choices: [{ message: { content } }] }),
  )
  await tab('Notes')
  await see('no notes', /^No notes/)
  await writeRecords(page, {
    ...bookRecord('tides', TITLE, AUTHOR),
    ...noteRecord('tides', 'twice', { quote: QUOTE, body: BODY, audioMs: 3_599_000 }),
    'settings/aiProvider': { baseUrl: provider.url, model: 'a-model', enabled: true },
  })
  await page.reload()
  await see('notes', BODY)
  await press('Edit note')
  await press('Ask AI')
  await see('note', 'Summarise')
  await press('Make a flashcard')
  await type('Front', QUOTE)
  await see('card', 'Front')
  await press('Save')
  await page.getByText('Flashcard saved').waitFor()

  await page.goto('/flashcards')
  await see('decks', '1 due')
  await press(/1 due/)
  await see('deck', 'Review 1 card')
  await press('Review 1 card')
  await press('Reveal')
  await see('review', 'Easy')
  await press(/^Good/)
  await see('review done', 'All done for today')
  await press('Done')
  await press('Generate from notes')
  await see('generate', 'Generate flashcards')
  await press('Generate flashcards')
  await see('paywall', 'Restore Purchases')
  await press('Buy')
  await see('drafted cards', 'Save 1 card')
  await press('Save 1 card')
  await page.getByRole('button', { name: 'Review 1 card' }).waitFor()

  await page.goto('/settings')
  await see('settings', 'Reader defaults')
  await screen('reader defaults', /^Reader defaults/)
  await screen('provider', /^AI provider/)
  await screen('owned Pro', /^Margent Pro/)
  await screen('licences', /^Licences/)
  await provider.stop()
}
