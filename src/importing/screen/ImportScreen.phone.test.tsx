import { fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { router } from 'expo-router'
import { books, readContents } from '@/library/books'
import { files } from '@/platform/files'
import { taggedMp3 } from '@test/fixtures/audioBytes'
import { ImportScreen } from './ImportScreen'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-router', () => ({ router: { replace: jest.fn() }, usePreventRemove: jest.fn() }))
jest.mock('@/platform/ids', () => require('@test/fakes/ids'))

const press = (name: string) =>
  fireEvent.press(screen.getByRole('button', { name: new RegExp(name) }))

async function choose(name: string, bytes: Uint8Array) {
  const file = new File(Paths.cache, name)
  file.create({ intermediates: true })
  await file.write(new Uint8Array(bytes))
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: file.uri, name, size: bytes.length }] })
  await press('Choose audio files')
}

test('a bad file is refused, and a good one is corrected and stored through the phone’s files', async () => {
  await render(<ImportScreen />)
  await choose('notes.mp3', Buffer.from('not audio'))
  expect(await screen.findByText('This file is protected or unreadable')).toBeVisible()

  const audio = taggedMp3({ TALB: 'Emma' })
  await choose('Emma.mp3', audio)
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Emma')
  await fireEvent.changeText(screen.getByLabelText('Author'), 'Jane Austen')
  await press('Add to library')
  await waitFor(() => expect(router.replace).toHaveBeenCalled())

  const [book] = books.all()
  expect(book).toMatchObject({ title: 'Emma', author: 'Jane Austen', audioFormat: 'mp3' })
  expect(router.replace).toHaveBeenCalledWith(`/book/${book.id}`)
  const [{ path }] = (await readContents(book.id)).files
  expect(Buffer.from(await new File(await files.uriOf(path)).bytes())).toEqual(audio)
})
