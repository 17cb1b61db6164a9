import { readRecording, respell, speak, withNoise, type Recording } from './recordings'
import { trainSeed } from './train'

/** The narration folders whose audio is in the public domain. */
export const PUBLIC_DOMAIN_BOOKS = ['moby-dick', 'ljspeech', 'sonnet-1']

/** No one narrator may outweigh the others. */
const MOST_MS_PER_BOOK = 300_000
const SPOKEN_PASSAGES = 24
const ENGLISH_VOICES = ['en-us', 'en+f3', 'en-gb-scotland+m3']
const LATIN_VOICES = ['es', 'it+f3', 'de+m3', 'fi+f2', 'pl', 'id+f4']

/** Each narrator as recorded, then deeper, then higher and in noise. */
const humanRecordings = (folders: readonly string[]) =>
  folders.flatMap((folder) => [
    readRecording(folder, MOST_MS_PER_BOOK, 1),
    readRecording(folder, MOST_MS_PER_BOOK, 1.1),
    withNoise(readRecording(folder, MOST_MS_PER_BOOK, 0.9), 18),
  ])

function spokenRecordings([{ passages }]: Recording[], voices: string[]): Recording[] {
  const texts = passages
    .flatMap(({ text }) => text.split(/(?<=[,;.?!]) /))
    .filter((text) => /^\D{15,90}$/.test(text))
  return voices.map((voice, i) => {
    const pick = (_: unknown, n: number) => texts[(i * SPOKEN_PASSAGES + n) % texts.length]
    return speak(Array.from({ length: SPOKEN_PASSAGES }, pick), voice)
  })
}

export function trainEnglishSeed(folders: readonly string[]) {
  const human = humanRecordings(folders)
  return trainSeed([...human, ...spokenRecordings(human, ENGLISH_VOICES)], true)
}

/** Learned from English speech too, which is respelled by its sound for this. */
export function trainLatinSeed(folders: readonly string[]) {
  const human = humanRecordings(folders).map(({ samples, passages }) => ({
    samples,
    passages: passages.map((passage) => ({ ...passage, text: respell(passage.text) })),
  }))
  return trainSeed([...human, ...spokenRecordings(human, LATIN_VOICES)], false)
}
