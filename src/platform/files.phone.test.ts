import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import { withSource } from '@/lib/bytes'
import { digestContract, FILES_CONTRACT } from '@test/support/fileContracts'
import { canDecode } from './codecs'
import { sha256 } from './digest'
import { AccessDenied } from './fileFailures'
import { files } from './files'
import { picking } from './picking'

// expo-file-system runs over the stand-in for its native half that it ships for tests.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('../../node_modules/expo-crypto/build/ExpoCrypto', () => ({
  digest: (algorithm: string, output: Uint8Array, data: Uint8Array) =>
    output.set(require('node:crypto').createHash(algorithm.replace('-', '')).update(data).digest()),
}))

afterEach(() => jest.restoreAllMocks())

for (const [title, check] of Object.entries(FILES_CONTRACT)) test(title, () => check(files))
test('a digest is of the bytes given, not of their whole buffer', () => digestContract(sha256))

test('a replacement that a kill cut off between its two moves is finished', async () => {
  await files.write('killed/place.json', 'old')
  const { moveSync } = File.prototype
  jest.spyOn(File.prototype, 'moveSync').mockImplementation(function (target, options) {
    if (target.name !== 'place.json') return moveSync.call(this, target, options)
    target.delete()
    throw new Error('Killed')
  })
  await expect(files.write('killed/place.json', 'new')).rejects.toThrow()
  jest.restoreAllMocks()
  expect(await files.list('killed')).toEqual(['place.json'])
  expect(await files.readText('killed/place.json')).toBe('new')
})

test('a full disk says so, and keeps the old file', async () => {
  await files.write('full/a', 'old')
  jest.spyOn(File.prototype, 'write').mockRejectedValue(new Error('write failed: ENOSPC'))
  await expect(files.write('full/a', 'new')).rejects.toThrow('There is not enough free space')
  expect(new Directory(Paths.document, 'full').list().map(({ name }) => name)).toEqual(['a'])
  expect(await files.readText('full/a')).toBe('old')
})

async function outside(path: string) {
  const file = new File(Paths.cache, path)
  file.create({ intermediates: true })
  await file.write('audio')
  return file
}

test('a picked file has its shown name; only on iOS is it a copy to move or discard', async () => {
  const file = await outside('Inbox/8841')
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: file.uri, name: 'Emma.m4b' }] })
  const [picked] = await picking.pickFiles('audio')
  expect(getDocumentAsync.mock.lastCall).toMatchObject([
    { multiple: true, copyToCacheDirectory: false },
  ])
  expect(picked).toMatchObject({ path: 'Emma.m4b', size: 5 })
  expect(await withSource(picked.open(), (source) => source.read(4, 9))).toEqual(Uint8Array.of(111))
  await picked.copy?.moveTo('moved/audio/1.m4b')
  picked.copy?.discard()
  const isCopy = Platform.OS === 'ios'
  expect([file.exists, await files.exists('moved/audio/1.m4b')]).toEqual([!isCopy, isCopy])
})

test('a picked folder gives the files of its subfolders too', async () => {
  await Promise.all(['Emma/CD 1/01.mp3', 'Emma/cover.jpg'].map(outside))
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(new Directory(Paths.cache, 'Emma'))
  const folder = await picking.pickFolder()
  expect([folder?.name, folder?.files.map(({ path }) => path)]).toEqual([
    'Emma',
    ['cover.jpg', 'CD 1/01.mp3'],
  ])
})

test.each([
  ['com.android.externalstorage.documents', 'primary%3AEmma', 'primary%3AEmma%2F01.mp3', 'Emma'],
  ['com.android.providers.downloads.documents', 'msd%3A7', 'msf%3A8', ''],
])('names are found behind the addresses of %s', async (provider, folderId, fileId, name) => {
  const tree = `content://${provider}/tree/${folderId}/document`
  const folder = new Directory(`${tree}/${folderId}/`)
  jest.spyOn(folder, 'list').mockReturnValue([new File(`${tree}/${fileId}`)])
  jest.spyOn(folder, 'info').mockReturnValue({ exists: true, files: ['01.mp3'] })
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder)
  expect(await picking.pickFolder()).toMatchObject({ name, files: [{ path: '01.mp3' }] })
})

test('a cancelled picker gives nothing, and a refused folder explains itself', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null })
  expect(await picking.pickFiles('epub')).toEqual([])
  const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED'
  const pick = jest.spyOn(Directory, 'pickDirectoryAsync')
  pick.mockRejectedValueOnce(Object.assign(new Error(), { code }))
  expect(await picking.pickFolder()).toBeUndefined()
  pick.mockRejectedValueOnce(new Error('java.lang.SecurityException: No persistable permission'))
  await expect(picking.pickFolder()).rejects.toBeInstanceOf(AccessDenied)
})

test('AAC plays on both phones, and Apple Lossless is sure only on iOS', () => {
  expect([canDecode('mp4a.40.2'), canDecode('alac')]).toEqual([true, Platform.OS === 'ios'])
})
