import { act, fireEvent, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { getMockContext, renderRouter } from 'expo-router/testing-library'
import { flashcards } from '@/flashcards/flashcards'
import { importFiles } from '@/importing/importFiles'
import { database } from '@/storage/database'
import { chapterFrame, pickedBytes, taggedMp3 } from '@test/fixtures/audioBytes'

// The router's helpers put a stub in its place, which would accept any animation.
jest.dontMock('react-native-reanimated')
jest.mock('expo-sensors', () => ({ Accelerometer: {} }))
jest.mock('react-native-webview', () => ({ WebView: () => null }))
jest.mock('@/platform/ids', () => require('@test/fakes/ids'))
jest.mock('@/platform/digest', () => require('@/platform/digest.web'))
jest.mock('@/platform/audio', () => ({
  createAudioEngine: () => require('@test/fakes/audioEngine').createFakeEngine(() => 60_000).engine,
}))

// Every screen is loaded here, where a cold cache counts against no test's time.
const screens = getMockContext('./app')
screens.keys().forEach(screens)

const find = (role: string, name: string | RegExp) => screen.findByRole(role, { name })
// A name may start with an icon's glyph.
const press = async (pattern: string, role = 'button') =>
  fireEvent.press(await find(role, new RegExp(pattern)))

/** Nothing is laid out here, and the grid of books waits for its width. */
async function layOut() {
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } }, persist() {} }
  for (const view of screen.root.queryAll(({ props }) => props.onLayout)) {
    await fireEvent(view, 'layout', event)
  }
}

test('the app starts, and a stored book leads to a note and a flashcard review', async () => {
  await database.open()
  const audio = taggedMp3({ TALB: 'Emma' }, chapterFrame('Volume One', 0))
  await importFiles({ audio: [pickedBytes('Emma.mp3', new Uint8Array(audio))] })
  await renderRouter('./app')
  expect(await screen.findAllByRole('tab')).toHaveLength(4)
  await press('Settings', 'tab')
  await find('heading', 'Settings')
  await press('Library', 'tab')

  await layOut()
  await press('^Emma')
  await find('heading', 'Chapters')
  await press('Play$')
  await press('Note$')
  await fireEvent.changeText(await screen.findByLabelText('Your note'), 'Handsome, clever and rich')
  await press('Make a flashcard')
  await fireEvent.changeText(await screen.findByLabelText('Front'), 'What is Emma?')
  await press('Save')
  await screen.findByText('Flashcard saved')

  await act(() => router.dismissAll())
  await press('Notes', 'tab')
  await screen.findByText('Handsome, clever and rich')
  await press('Flashcards', 'tab')
  await press('1 due')
  await press('Review 1 card')
  await press('Reveal')
  await press('Good, 1 day')
  await screen.findByText('All done for today')
  expect(flashcards.all()).toMatchObject([{ back: 'Handsome, clever and rich', reps: 1 }])
})
