import { overLimit } from './failures'

const MAX_ENTRIES = 50_000
const MAX_TEXT_BYTES = 64 * 2 ** 20
const MAX_BYTES_WITHOUT_AUDIO = 2 ** 30

export function checkEntryCount(count: number) {
  if (count > MAX_ENTRIES) throw overLimit('50,000 entries')
}

export function checkTextSize({ name, size }: { name: string; size: number }) {
  if (size > MAX_TEXT_BYTES) throw overLimit('64 MiB for one text entry', name)
}

export function checkSizeWithoutAudio(bytes: number) {
  if (bytes > MAX_BYTES_WITHOUT_AUDIO) throw overLimit('1 GiB unpacked, audio apart')
}
