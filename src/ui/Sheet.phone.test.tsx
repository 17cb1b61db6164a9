import { BottomSheetModal } from '@gorhom/bottom-sheet'
import { act, render, screen } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'
import { Sheet } from './Sheet'
import { SheetList } from './SheetList'

jest.mock('expo-router', () => ({ useIsFocused: () => true }))
jest.mock('@gorhom/bottom-sheet', () => ({ BottomSheetModal: jest.fn(({ children }) => children) }))

test('a sheet with a list rises for the keyboard, and its last row clears it', async () => {
  await render(
    <Sheet open onClose={() => {}} title="Chapters" height={0.5}>
      <SheetList testID="list" data={[]} renderItem={() => null} />
    </Sheet>,
  )
  const shape = async () => ({
    snapPoints: BottomSheetModal.mock.lastCall[0].snapPoints,
    ...(await screen.findByTestId('list')).props.contentContainerStyle,
  })
  const resting = await shape()
  expect(resting).toEqual({ snapPoints: [expect.any(Number)], paddingBottom: 24 })

  await act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }))
  expect(await shape()).toEqual({ snapPoints: ['100%'], paddingBottom: 324 })
  await act(() => DeviceEventEmitter.emit('keyboardDidHide', {}))
  expect(await shape()).toEqual(resting)
})
