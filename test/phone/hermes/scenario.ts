// Runs on Hermes and on Node, and prints what it found as JSON.
import { hexToBytes } from '@noble/hashes/utils.js'
import { pairChapters } from '@/alignment/pairing/pairChapters'
import { withEpub } from '@/companion/companions'
import { readOutline } from '@/epub/outline'
import { readSentences } from '@/epub/sentences'
import { firstSchedule, GRADES, reschedule } from '@/flashcards/schedule'
import { importFiles } from '@/importing/importFiles'
import { bytesSource } from '@/lib/bytes'
import { asFailure } from '@/lib/failure'
import { readContents } from '@/library/books'
import { database } from '@/storage/database'

/** Each file's bytes in hexadecimal, by its name. */
type HexFiles = Record<string, string>
declare const BOOKS: HexFiles[]

async function importAndPair(hexFiles: HexFiles) {
  const audio = Object.entries(hexFiles).map(([path, hex]) => ({
    path,
    size: hex.length / 2,
    open: async () => bytesSource(hexToBytes(hex)),
  }))
  const book = await importFiles({ audio })
  const contents = await readContents(book.id)
  const text = await withEpub(book.id, async (epub) => {
    const outline = await readOutline(epub)
    const sentences = await Promise.all(epub.spine.map((_, index) => readSentences(epub, index)))
    return { outline, sentences, pairing: pairChapters(contents.chapters, outline, epub.language) }
  })
  return { book: { ...book, createdAt: undefined }, contents, ...text }
}

/** Late in the evening, on the days around a change of the clocks. */
function review() {
  let card = firstSchedule(new Date(2027, 2, 12, 23, 30))
  return [...GRADES, ...GRADES].map(
    (grade, day) => (card = reschedule(card, grade, new Date(2027, 2, 12 + day, 23, 30))),
  )
}

function refusalOf(error: unknown) {
  const { message, detail } = asFailure(error)
  return { message, detail }
}

async function run() {
  await database.open()
  const books = []
  for (const hexFiles of BOOKS) books.push(await importAndPair(hexFiles).catch(refusalOf))
  return { books, reviews: review() }
}

void run().then(
  (found) => console.log(JSON.stringify(found)),
  (error) => console.log(JSON.stringify({ crash: error.stack })),
)
