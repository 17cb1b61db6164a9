import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { unattendedFailures } from '@/lib/failure'
import { fileBase64 } from '@/platform/fileBase64'
import { createChannel } from '../channel'
import type { ReaderHandle } from '../readerHandle'
import { addFont, fontRefused, setStyle } from './messages'
import { DEFAULT_PREFS } from './prefs'
import { readerPrefs } from './readerPrefs'
import { ReadingSettingsScreen } from './ReadingSettingsScreen'
import { useReaderDisplay } from './useReaderDisplay'

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }))
jest.mock('@/platform/fileBase64', () => ({ fileBase64: jest.fn(async (uri) => btoa(uri)) }))
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///face' }) }) },
}))
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }))

beforeEach(() => readerPrefs.update(DEFAULT_PREFS))

async function openReader() {
  const { channel, receive } = createChannel(() => {})
  const keep = jest.fn()
  const reader: ReaderHandle = { ...channel, keep, bookId: 'book', onBrowse: () => () => {} }
  await renderHook(() => useReaderDisplay(reader, false))
  const kept = (message: unknown) =>
    keep.mock.calls.filter(([sent]) => sent === message).map(([, payload]) => payload)
  await waitFor(() => expect(kept(addFont)).not.toEqual([]))
  return { kept, receive }
}

test('the page gets four faces from local files, and not again when the size changes', async () => {
  const { kept } = await openReader()
  await act(() => readerPrefs.update({ sizePt: 30 }))
  expect(kept(setStyle).at(-1).prefs.sizePt).toBe(30)
  const [font, ...later] = kept(addFont)
  expect(later).toEqual([])
  expect(font.faces.map(({ weight, style, base64 }) => [weight, style, atob(base64)])).toEqual([
    ['400', 'normal', 'file:///face'],
    ['400', 'italic', 'file:///face'],
    ['700', 'normal', 'file:///face'],
    ['700', 'italic', 'file:///face'],
  ])
})

test('a font that cannot be read, or that the page refuses, is reported and given up', async () => {
  const reported = jest.fn()
  const stop = unattendedFailures.subscribe(({ detail }) => reported(detail))
  await readerPrefs.update({ font: 'inter' })
  jest.mocked(fileBase64).mockRejectedValueOnce(new Error('gone'))
  const { receive } = await openReader()
  expect(readerPrefs.get().font).toBe(DEFAULT_PREFS.font)

  await act(() => readerPrefs.update({ font: 'lexend' }))
  await act(async () => receive({ type: fontRefused.type, payload: 'broken' }))
  expect(readerPrefs.get().font).toBe(DEFAULT_PREFS.font)
  expect(reported.mock.calls).toEqual([['gone'], ['broken']])
  stop()
})

test('the defaults screen previews a preset, and shows each font in its own face', async () => {
  await render(<ReadingSettingsScreen />, { wrapper: GestureHandlerRootView })
  await fireEvent.press(screen.getByRole('radio', { name: 'Large print' }))
  expect(screen.getByText(/^By and by/)).toHaveStyle({
    fontSize: 28,
    fontFamily: 'margent-atkinson-regular',
  })
  expect(screen.getByText('OpenDyslexic')).toHaveStyle({
    fontFamily: 'margent-openDyslexic-regular',
  })
})
