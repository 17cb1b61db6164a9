import type { Page } from '@playwright/test'

/** Every file in the browser's storage, unfinished ones too. */
export const listStoredFiles = (page: Page) =>
  page.evaluate(async () => {
    const paths: string[] = []
    const folders = [{ folder: await navigator.storage.getDirectory(), prefix: '' }]
    for (const { folder, prefix } of folders) {
      for await (const [name, entry] of folder.entries()) {
        if (entry.kind === 'file') paths.push(prefix + name)
        else folders.push({ folder: entry, prefix: `${prefix}${name}/` })
      }
    }
    return paths.sort()
  })
