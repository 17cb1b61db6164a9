import fc from 'fast-check'
import { mutatedMarkup } from '@test/fixtures/mutations'
import { chaptersFrom } from '../../chapters'
import { parseOverdriveMarks } from './overdrive'

const marker = (name: string, time: string) =>
  `<Marker><Name>${name}</Name><Time>${time}</Time></Marker>`

test('mutated markers give chapters that run from 0 to the end', () => {
  const list = `<Markers>${marker('One', '0:00.000')}${marker('Two', '1:02:03.500')}</Markers>`
  const property = fc.property(mutatedMarkup(list), (xml) => {
    const chapters = chaptersFrom(parseOverdriveMarks(xml), 4e6, 'Book')
    const edges = [...chapters.map(({ startMs }) => startMs), 4e6]
    return edges[0] === 0 && edges.every((ms, at) => at === 0 || ms > edges[at - 1])
  })
  fc.assert(property, { seed: 12, numRuns: 300 })
})

test('more than 10,000 markers are refused', () => {
  expect(() => parseOverdriveMarks(marker('A', '0:01').repeat(10_001))).toThrow('too many chapters')
})
