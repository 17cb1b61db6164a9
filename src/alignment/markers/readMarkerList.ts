import * as v from 'valibot'
import { Failure } from '@/lib/failure'
import { mapInSteps, runPaced } from '../steps'
import { MarkerSchema, MAX_MARKERS, type Marker } from './model'

const FIELD_RULES: Record<string, string> = {
  cfi: 'must be an EPUB location such as epubcfi(/6/4!/4/2)',
  startMs: 'must be a number of milliseconds, 0 or more',
  endMs: 'must be a number of milliseconds, 0 or more',
  text: 'must be text',
  sure: 'must be true or false',
  words: 'must be a list of {text, startMs}',
}

const notMarkers = (detail: string) => new Failure('This is not a marker file', detail)

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value)

function readMarker(item: unknown, index: number): Marker {
  const name = `Marker ${index + 1}`
  if (!isRecord(item)) throw notMarkers(`${name} must have cfi, startMs and endMs`)
  // Many tools write null for a field that they leave out.
  const { cfi, startMs, endMs, text, sure, words } = item
  const given = {
    cfi,
    startMs,
    endMs,
    text: text ?? undefined,
    sure: sure ?? undefined,
    words: words ?? undefined,
  }
  const marker = v.safeParse(MarkerSchema, given, { abortEarly: true })
  if (!marker.success) {
    const field = String(marker.issues[0].path?.[0].key)
    throw notMarkers(`${name}: ${field} ${FIELD_RULES[field]}`)
  }
  if (marker.output.endMs < marker.output.startMs) throw notMarkers(`${name} ends before it starts`)
  return marker.output
}

/** The markers in JSON text of the form `{markers: [...]}`, or in a bare list. */
export async function readMarkerList(text: string): Promise<Marker[]> {
  if (!text.trim()) throw notMarkers('It is empty')
  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), text)
  if (!json.success)
    throw notMarkers(`It is not valid JSON: ${json.issues[0].received.replace(/\s+/g, ' ')}`)
  const list = isRecord(json.output) ? json.output.markers : json.output
  if (!Array.isArray(list)) throw notMarkers('It has no list called "markers"')
  if (list.length > MAX_MARKERS) throw new Failure('This is over the limit of 500,000 markers')
  return runPaced(mapInSteps(list, readMarker))
}
