import { blobSource } from './blobSource'
import { AccessDenied } from './fileFailures'
import type { PickedFile, Picking, PickKind } from './picking.types'

const ACCEPTED: Record<PickKind, string> = {
  // Protected formats can be chosen too, so that the user learns why they do not play.
  audio: 'audio/*,.m4b,.m4a,.mp3,.mp4,.aax,.aaxc,.m4p,.epub',
  epub: '.epub',
  image: 'image/*',
  font: '.ttf,.otf,.woff,.woff2',
  markers: '.json',
}

function choose(options: {
  accept?: string
  multiple?: boolean
  webkitdirectory?: boolean
}): Promise<File[] | undefined> {
  const input = Object.assign(document.createElement('input'), options)
  input.type = 'file'
  input.hidden = true
  document.body.append(input)
  return new Promise<File[] | undefined>((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])))
    input.addEventListener('cancel', () => resolve(undefined))
    input.click()
  }).finally(() => input.remove())
}

// A file that was moved, changed or locked after it was chosen gives one of these.
const isDenial = (error: unknown) =>
  error instanceof DOMException && /^(NotReadable|NotFound|Security)Error$/.test(error.name)

function picked(file: File, path: string): PickedFile {
  const source = blobSource(file)
  const read: typeof source.read = (...range) =>
    source
      .read(...range)
      .catch((error) => Promise.reject(isDenial(error) ? new AccessDenied() : error))
  return { path, size: file.size, open: async () => ({ ...source, read }) }
}

export const picking: Picking = {
  async pickFiles(kind) {
    const chosen = await choose({ accept: ACCEPTED[kind], multiple: kind === 'audio' })
    return (chosen ?? []).map((file) => picked(file, file.name))
  },
  async pickFolder() {
    const chosen = await choose({ webkitdirectory: true })
    if (!chosen) return undefined
    const name = chosen[0]?.webkitRelativePath.split('/')[0] ?? ''
    const pathOf = (file: File) => file.webkitRelativePath.slice(name.length + 1)
    return { name, files: chosen.map((file) => picked(file, pathOf(file))) }
  },
}
