import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import type { Rig } from '@test/support/playerRig'
import { CompactTransport } from './CompactTransport'
import { MiniPlayer } from './MiniPlayer'
import { PlayerScreen } from './PlayerScreen'

const mockRenders: string[] = []

jest.mock('./player', () => {
  const { createRig, HOUR_BOOK } = require('@test/support/playerRig')
  const rig = createRig({ a: HOUR_BOOK, b: HOUR_BOOK })
  return { player: rig.player, rig }
})
jest.mock('expo-router', () => ({
  useFocusEffect() {},
  useNavigation() {},
  useIsFocused: () => true,
}))
jest.mock('@/ui/Text', () => {
  const { Text, Pinned } = jest.requireActual('@/ui/Text')
  return {
    Pinned,
    Text(props) {
      mockRenders.push([props.children].flat().join(''))
      return <Text {...props} />
    },
  }
})

const rig: Rig = require('./player').rig
const show = (view) => render(<GestureHandlerRootView>{view}</GestureHandlerRootView>)
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }))
const pass = (ms: number) => act(() => rig.pass(ms))

test('with no book the Player says what to do', async () => {
  await show(<PlayerScreen />)
  expect(screen.getByRole('button', { name: 'Open the library' })).toBeTruthy()
})

test('the Player’s controls command the engine, and a tick renders only the times', async () => {
  await rig.player.open('a')
  rig.player.setSpeed(2)
  await show(<PlayerScreen />)
  expect(screen.getByText('30 min left')).toBeTruthy()
  await press('Next chapter')
  await press('Forward 30 seconds')
  await press('Play')
  await pass(1000)
  expect(rig.heard().ms).toBeGreaterThan(630_000)
  expect(screen.getByRole('adjustable', { name: 'Position in chapter' })).toHaveAccessibilityValue({
    text: /^0:3\d of 10:00$/,
  })

  mockRenders.length = 0
  await pass(6000)
  const isTime = /^(−?\d+:\d\d|\d+ min( left)?|\d+%)$/
  expect(mockRenders.length).toBeGreaterThan(0)
  // The scrubber names the chapter under the thumb.
  expect(new Set(mockRenders.filter((text) => !isTime.test(text)))).toEqual(new Set(['Chapter 2']))
})

test('the mini player pauses the loaded book, and the reader’s transport loads its own', async () => {
  await rig.listen('a')
  const mini = await show(<MiniPlayer />)
  await press('Pause')
  expect(rig.fake.isSounding()).toBe(false)
  await mini.unmount()

  await show(<CompactTransport bookId="b" />)
  expect(screen.getByRole('button', { name: 'Back 30 seconds' })).toBeDisabled()
  await press('Play')
  await pass(500)
  expect(rig.state()).toMatchObject({ book: { id: 'b' }, playing: true })
})
