import { act, render, screen, userEvent } from '@testing-library/react-native'
import { companions } from '@/companion/companions'
import { books } from '@/library/books'
import { AlignmentProgress } from './AlignmentProgress'
import { running, updateJob } from './jobs'

const mockScreen = { isFocused: true, awakeCount: 0 }

jest.mock('expo-router', () => ({ useIsFocused: () => mockScreen.isFocused }))
jest.mock('expo-keep-awake', () => {
  const { useEffect } = require('react')
  const hold = () => {
    mockScreen.awakeCount++
    return () => void mockScreen.awakeCount--
  }
  return { useKeepAwake: () => useEffect(hold, []) }
})

test('the screen stays awake only while a running job shows in front', async () => {
  await books.save({
    ...{ id: 'book', title: 'Book', author: '', source: 'local', audioFormat: 'mp3' },
    ...{ audioHash: 'hash', durationMs: 1000, createdAt: '' },
  })
  await companions.save({
    ...{ bookId: 'book', epubPath: 'a.epub', identifier: '', title: '' },
    alignmentStatus: 'failed',
  })
  const press = async (name: string) =>
    userEvent.press(await screen.findByRole('button', { name: new RegExp(name) }))
  await render(<AlignmentProgress bookId="book" />)
  await press('Align on this device')
  await act(async () => {
    running.set({ bookId: 'book' })
    await updateJob('book', { doneMs: 250 })
  })
  expect(screen.getByText('Aligning, 25%')).toBeOnTheScreen()
  expect(screen.getByText(/Keep the app open/)).toBeOnTheScreen()
  expect(mockScreen.awakeCount).toBe(1)

  await press('Pause aligning')
  expect(mockScreen.awakeCount).toBe(0)
  await press('Resume aligning')
  expect(mockScreen.awakeCount).toBe(1)

  mockScreen.isFocused = false
  await screen.rerender(<AlignmentProgress bookId="book" compact />)
  expect(mockScreen.awakeCount).toBe(0)
})
