import { Parser } from 'htmlparser2'
import { MAX_CHAPTERS, tooManyChapters } from '../../limits'
import type { Mark } from '../facts'
import { tidy } from '../tagText'

export const OVERDRIVE_LABEL = 'OverDrive MediaMarkers'

/** "1:02:03.500" or "62:03.500". */
const msOfTime = (time: string) =>
  time.split(':').reduce((seconds, part) => seconds * 60 + parseFloat(part), 0) * 1000

/** `<Markers><Marker><Name>…</Name><Time>…</Time></Marker>…</Markers>` */
export function parseOverdriveMarks(xml: string): Mark[] {
  const marks: Mark[] = []
  let text = ''
  let mark = { title: '', startMs: NaN }
  const parser = new Parser(
    {
      onopentag: () => void (text = ''),
      ontext: (piece) => void (text += piece),
      onclosetag(name) {
        if (name === 'name') mark.title = tidy(text)
        if (name === 'time') mark.startMs = msOfTime(text)
        if (name !== 'marker') return
        if (mark.startMs >= 0 && marks.push(mark) > MAX_CHAPTERS) throw tooManyChapters()
        mark = { title: '', startMs: NaN }
      },
    },
    { xmlMode: true, lowerCaseTags: true },
  )
  parser.end(xml)
  return marks
}
