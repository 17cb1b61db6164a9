import type { ByteSource } from '@/lib/bytes'
import { createPacer } from '@/lib/pacer'
import { formatCfi } from './cfi'
import { findAll } from './markup'
import type { Epub } from './openEpub'
import { parseXml } from './parseMarkup'
import { cfiOfSpan, spanOfCfi } from './sectionText'
import { readSectionText } from './sentences'

/** A passage, and the stretch of one of the EPUB's audio files that speaks it. */
export interface OverlayClip {
  cfi: string
  text: string
  audioHref: string
  beginMs: number
  /** Undefined when the clip runs to the end of its file. */
  endMs?: number
}

export interface NarrationFile {
  /** The file's href. */
  path: string
  size: number
  open(): Promise<ByteSource>
}

const CLOCK = /^(?:npt=)?(?:(?:(\d{1,12}):)?(\d{1,12}):)?(\d{1,12}(?:\.\d*)?|\.\d+)(h|min|s|ms)?$/
const UNIT_MS: Record<string, number> = { h: 3_600_000, min: 60_000, s: 1000, ms: 1 }

/** A SMIL clock value, such as 1:02:03.5, 02:03, 4.5s or 300ms. */
function parseClock(text: string | undefined) {
  const match = CLOCK.exec(text?.trim() ?? '')
  if (!match) return undefined
  const [, hours = 0, minutes = 0, count, unit = 's'] = match
  const ms = Number(hours) * UNIT_MS.h + Number(minutes) * UNIT_MS.min
  return Math.round(ms + Number(count) * UNIT_MS[unit])
}

async function readPairs(epub: Epub, overlayHref: string) {
  return findAll(parseXml(await epub.readText(overlayHref)), 'par').flatMap((pair) => {
    const textLink = findAll(pair, 'text')[0]?.attributes.src
    const audio = findAll(pair, 'audio')[0]?.attributes
    const target = textLink && epub.resolve(overlayHref, textLink)
    const audioHref = audio?.src && epub.locate(overlayHref, audio.src)?.href
    if (!target || !audioHref) return []
    const beginMs = parseClock(audio.clipBegin) ?? 0
    const endMs = parseClock(audio.clipEnd)
    return endMs !== undefined && endMs <= beginMs ? [] : [{ target, audioHref, beginMs, endMs }]
  })
}

/** Each section's pairs of text and audio. One overlay may serve several sections. */
async function readPairsBySection(epub: Epub) {
  const bySection = new Map<string, Awaited<ReturnType<typeof readPairs>>>()
  for (const { href } of epub.spine) bySection.set(href, [])
  const pace = createPacer()
  for (const overlayHref of new Set(epub.spine.map((item) => item.overlayHref))) {
    await pace()
    for (const pair of overlayHref ? await readPairs(epub, overlayHref) : []) {
      bySection.get(pair.target.href)?.push(pair)
    }
  }
  return bySection
}

/** In play order. Clips that speak no text of the book, such as a picture's, are left out. */
export async function readOverlayClips(epub: Epub): Promise<OverlayClip[]> {
  const bySection = await readPairsBySection(epub)
  const clips: OverlayClip[] = []
  const pace = createPacer()
  for (const [spineIndex, { href, cfiBase }] of epub.spine.entries()) {
    const pairs = bySection.get(href)
    if (!pairs?.length) continue
    bySection.delete(href)
    await pace()
    const section = await readSectionText(epub, spineIndex)
    for (const { target, ...audio } of pairs) {
      const steps = target.fragment ? section.anchors.get(target.fragment) : section.bodySteps
      const span = steps && spanOfCfi(section, formatCfi(cfiBase, { steps, offset: 0 }))
      if (!span || span.start === span.end) continue
      const text = section.text.slice(span.start, span.end)
      clips.push({ cfi: cfiOfSpan(section, span.start, span.end), text, ...audio })
    }
  }
  return clips
}

/** The audio that the overlays play and the archive holds, in play order. */
export async function narrationFiles(epub: Epub): Promise<NarrationFile[]> {
  const pairs = [...(await readPairsBySection(epub)).values()].flat()
  return [...new Set(pairs.map((pair) => pair.audioHref))].flatMap((path) => {
    const size = epub.sizeOf(path)
    return size === undefined ? [] : [{ path, size, open: () => epub.open(path) }]
  })
}
