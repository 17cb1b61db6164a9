import { File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import { shareMarkdown } from './shareMarkdown'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

test('an export replaces the last, and iOS is told no type that would rename it', async () => {
  await shareMarkdown('Война и мир notes.md', 'An earlier, longer export')
  await shareMarkdown('Война и мир notes.md', '# Пьер')
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall
  expect([new File(uri).name, await new File(uri).text()]).toEqual([
    'Война и мир notes.md',
    '# Пьер',
  ])
  expect(options).toEqual(Platform.OS === 'ios' ? {} : { mimeType: 'text/markdown' })
})
