import { router } from 'expo-router'
import { markerAtTime } from '@/alignment/markers/findMarker'
import { timeOfPassage } from '@/alignment/timeOfPassage'
import { companions } from '@/companion/companions'
import { inBackground } from '@/lib/failure'
import { routes } from '@/lib/routes'
import { createStore } from '@/lib/store'
import { newId } from '@/platform/ids'
import { player } from '@/player/player'
import { anchorNotes } from './anchoring'
import { keyOfNote, notes, type Note } from './notes'

type Anchor = Pick<Note, 'bookId' | 'quote' | 'cfi' | 'audioMs'>

/** The note on its way to the editor. A new one is stored once it is saved or typed in. */
export const editedNote = createStore<Note | undefined>(undefined)

export function editNote(note: Note) {
  editedNote.set(note)
  router.navigate(routes.noteEditor)
}

/** A note can be taken without the part of its anchor that could not be worked out. */
async function ifKnown<T>(finding: Promise<T>) {
  inBackground(finding)
  return finding.catch(() => undefined)
}

async function capture(anchor: Anchor) {
  const { bookId, cfi } = anchor
  const now = new Date().toISOString()
  await companions.load()
  const audioMs =
    anchor.audioMs ?? (cfi ? (await ifKnown(timeOfPassage(bookId, cfi)))?.ms : undefined)
  const epubPath = cfi && companions.get(bookId)?.epubPath
  editNote({ ...anchor, audioMs, epubPath, id: newId(), body: '', createdAt: now, updatedAt: now })
}

/** Opens the editor on a new note. A passage without a time takes the passage's own. */
export const startNote = (anchor: Anchor) => inBackground(capture(anchor))

export async function noteThisMoment(bookId: string, audioMs: number) {
  const marker = await ifKnown(markerAtTime(bookId, audioMs))
  startNote({ bookId, audioMs: Math.round(audioMs), quote: marker?.text, cfi: marker?.cfi })
}

/** Opens the Player at the note's time. The player keeps the place that it leaves. */
export function hearNote({ bookId, audioMs }: Note) {
  inBackground(player.open(bookId, { atMs: audioMs }))
  router.push(routes.player)
}

async function goToAnchor(asked: Note) {
  await anchorNotes(asked.bookId)
  const note = notes.get(keyOfNote(asked)) ?? asked
  if (note.cfi && companions.get(note.bookId)) {
    router.push(routes.reader(note.bookId, { cfi: note.cfi }))
  } else if (note.audioMs === undefined) editNote(note)
  else hearNote(note)
}

/** Opens the Reader at the note's passage, or else the Player at its time. */
export const openNote = (note: Note) => inBackground(goToAnchor(note))
