import { readFileSync } from 'node:fs'
import { buildAudio } from '../../fixtures/audio'
import { manyItems, startAudiobookshelf } from '../../support/audiobookshelf'
import { sendJson, startStandIn } from '../../support/standIn'
import { bookRecord, writeRecords } from '../storedRecords'
import { AUTHOR, TITLE, type Guide } from './guide'

/** The catalogue, the sign-in form and a server, which then goes away. */
export async function connecting({ page, press, see, type }: Guide) {
  const results = [TITLE, 'Tides'].map((title) => ({
    title,
    authors: [{ name: AUTHOR }],
    languages: ['en'],
    formats: { 'application/epub+zip': `https://catalogue.invalid/${title.length}.epub` },
  }))
  const catalogue = await startStandIn((_, response) => sendJson(response, { next: null, results }))
  const track = { bytes: readFileSync(buildAudio({ name: 'part.mp3', seconds: 60 })), seconds: 60 }
  const shelf = await startAudiobookshelf([
    { id: 'tides', title: TITLE, tracks: [track] },
    ...manyItems(8),
  ])
  await writeRecords(page, {
    ...bookRecord('tides', TITLE, AUTHOR),
    'settings/network': { lookups: true, catalogueAddress: catalogue.url },
  })

  await page.goto('/book/tides/find-text')
  await press('Search Project Gutenberg')
  await see('catalogue', /^Tides$/)
  await page.goto('/settings')
  await press(/^Account sign-in/)
  await press('Sign in')
  await see('sign-in', 'Email')
  await press(/^Audiobookshelf/)
  await see('no servers', 'No server yet')
  await press('Add a server')
  await type('Server URL', shelf.url)
  await type('Username', 'root')
  await type('Password', 'secret')
  await see('server login', 'Log in')
  await press('Log in')
  await press('Connect')
  await see('server', /^Volume 0+1$/)
  await press(/^The Remarkably/)
  await see('server item', /^Stream/)
  await press('Close')
  await page.getByRole('dialog').waitFor({ state: 'detached' })
  await Promise.all([shelf.stop(), catalogue.stop()])
  await see('server offline', 'Offline')
  await press('Back')
  await see('servers', 'Add another server')
}
