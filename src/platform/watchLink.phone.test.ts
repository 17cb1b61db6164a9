import { DeviceEventEmitter, Platform, TurboModuleRegistry } from 'react-native'
import { openWatchLink } from './watchLink'

const native = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  replyToMessageWithId: jest.fn(),
  updateApplicationContext: jest.fn(),
}

test('the app runs where there is no watch module', () => {
  expect(openWatchLink()).toBeUndefined()
})

test('with the module, an iPhone answers messages and publishes its state', () => {
  for (const finder of ['get', 'getEnforcing']) {
    const find = TurboModuleRegistry[finder]
    jest
      .spyOn(TurboModuleRegistry, finder)
      .mockImplementation((name) => (name === 'WatchConnectivity' ? native : find(name)))
  }
  const link = openWatchLink()
  if (Platform.OS === 'android') return expect(link).toBeUndefined()

  link.listen(({ command }) => ({ heard: command }))
  DeviceEventEmitter.emit('WatchReceiveMessage', { id: 'm1', command: 'pause' })
  link.publish({ playing: false })
  expect(native.replyToMessageWithId).toHaveBeenCalledWith('m1', { heard: 'pause' })
  expect(native.updateApplicationContext).toHaveBeenCalledWith({ playing: false })
})
