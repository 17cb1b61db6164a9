import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import type { ShareMarkdown } from './shareMarkdown.types'

export const shareMarkdown: ShareMarkdown = async (fileName, text) => {
  // The receiving app may read it after the sheet has closed; the system clears the cache.
  const file = new File(Paths.cache, fileName)
  file.create({ overwrite: true })
  await file.write(text)
  // Given a type, iOS adds that type's own extension to the name, as in "notes.md.txt".
  await shareAsync(file.uri, Platform.OS === 'android' ? { mimeType: 'text/markdown' } : {})
}
