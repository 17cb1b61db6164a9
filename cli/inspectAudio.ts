import { readAudioInput } from './audioInput'

/** `incomplete` and `unreadable` are there only when a file is. */
export async function inspectAudio(path: string): Promise<object> {
  const { files, refused, ...book } = await readAudioInput(path)
  const incomplete = files
    .filter((file) => file.cutShort)
    .map(({ relativePath, durationMs, cutShort }) => ({
      file: relativePath,
      durationMs,
      ...cutShort,
    }))
  const unreadable = refused.map(({ path: file, reason }) => ({ file, reason }))
  return {
    ...book,
    files: files.map((file) => file.relativePath),
    ...(incomplete.length > 0 && { incomplete }),
    ...(unreadable.length > 0 && { unreadable }),
  }
}
