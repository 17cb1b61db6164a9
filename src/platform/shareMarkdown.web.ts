import type { ShareMarkdown } from './shareMarkdown.types'

const DOWNLOAD_GRACE_MS = 60_000

export const shareMarkdown: ShareMarkdown = async (fileName, text) => {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/markdown' }))
  Object.assign(document.createElement('a'), { href, download: fileName }).click()
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS)
}
