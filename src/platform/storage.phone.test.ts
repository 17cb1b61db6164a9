import AsyncStorage from '@react-native-async-storage/async-storage'
import { keyValueContract, secretsContract } from '@test/support/storageContracts'
import { keyValue } from './keyValue'
import { secrets } from './secrets'

// Only the native half is replaced, so the library's own checks of names and values run.
jest.mock('../../node_modules/expo-secure-store/build/ExpoSecureStore', () => {
  const keychain = new Map()
  return {
    getValueWithKeyAsync: async (name) => keychain.get(name) ?? null,
    setValueWithKeyAsync: async (value, name) => void keychain.set(name, value),
    deleteValueWithKeyAsync: async (name) => void keychain.delete(name),
  }
})

keyValueContract(keyValue)
secretsContract(secrets)

test('a row too large for Android to read does not hide the others', async () => {
  await keyValue.write('card/huge', 'x')
  await keyValue.write('card/small', 'y')
  const tooBig = new Error('Row too big to fit into CursorWindow')
  AsyncStorage.multiGet.mockRejectedValueOnce(tooBig)
  AsyncStorage.getItem.mockRejectedValueOnce(tooBig)
  expect(await keyValue.readPrefix('card/')).toEqual([
    ['card/huge', null],
    ['card/small', 'y'],
  ])
})
