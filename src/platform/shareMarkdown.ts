import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import type { ShareMarkdown } from './shareMarkdown.types'

export const shareMarkdown: ShareMarkdown = async (fileName, text) => {
  // The receiving app may read it after the sheet has closed; the system clears the cache.
  const file = new File(Paths.cache, fileName)
  file.create({ overwrite: true })
  await file.write(text)
  await shareAsync(file.uri, { mimeType: 'text/markdown', UTI: 'public.plain-text' })
}
