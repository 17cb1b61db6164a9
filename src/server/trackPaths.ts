import { folderOf, type AudioFile } from '@/library/model'

export const audioFolderOf = (bookId: string) => `${folderOf(bookId)}/audio`

/** A streamed book already names the files that a download will write, so only its record changes. */
export function trackPathOf(bookId: string, index: number, fileName: string) {
  const extension = /\.[a-z\d]{2,4}$/i.exec(fileName)?.[0].toLowerCase() ?? ''
  return `${audioFolderOf(bookId)}/${index + 1}${extension}`
}

export const trackIndexOf = ({ path }: AudioFile) =>
  parseInt(path.slice(path.lastIndexOf('/') + 1), 10) - 1
