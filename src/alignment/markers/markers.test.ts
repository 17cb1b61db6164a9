import fc from 'fast-check'
import { companions } from '@/companion/companions'
import { Failure } from '@/lib/failure'
import { books } from '@/library/books'
import type { Book } from '@/library/model'
import { files } from '@/platform/files'
import { openBuilt } from '@test/fixtures/epub'
import { markerAtOrBefore, markerAtTime, markersNear } from './findMarker'
import { fitMarkers } from './fitMarkers'
import { replaceMarkers, replaceMarkersBetween, withMarkers } from './markerStore'
import { readMarkerList } from './readMarkerList'

const paragraph = (index: number) => `epubcfi(/6/2!/4/${2 * index + 2}`
const markerOf = (index: number, text?: string) => ({
  cfi: `${paragraph(index)},/1:5,/1:20)`,
  startMs: index * 1000,
  endMs: index * 1000 + 800,
  text,
})
const between = (from: number, to: number, text?: string) =>
  Array.from({ length: to - from }, (_, at) => markerOf(from + at, text))

async function bookCalled(bookId: string) {
  await books.save({ id: bookId } as Book)
  await companions.save({
    bookId,
    epubPath: 'e',
    identifier: '',
    title: '',
    alignmentStatus: 'none',
  })
  return bookId
}

describe('the store', () => {
  test('finds a passage by structure: its own marker, or else the last one before it', async () => {
    const id = await bookCalled('passages')
    await replaceMarkers(id, 'e', 'file', between(0, 600))
    const startOf = (cfi: string) =>
      withMarkers(id, async (stored) => (await markerAtOrBefore(stored, cfi)).marker?.startMs)
    for (const index of [4, 49, 127, 128, 599]) {
      expect(await startOf(`${paragraph(index)}/1:10)`)).toBe(index * 1000)
      expect(await startOf(`${paragraph(index)}/1:100)`)).toBe(index * 1000)
      expect(await startOf(`${paragraph(index)}/1:2)`)).toBe((index - 1) * 1000)
    }
    expect(await startOf(`${paragraph(0)}/1:2)`)).toBeUndefined()
  })

  test('reads only what is near, however many markers there are', async () => {
    const id = await bookCalled('many')
    await replaceMarkers(id, 'e', 'file', between(0, 30_000))
    const reads = jest.spyOn(files, 'readText')
    expect((await markersNear(id, 12_800_100, 2, 24)).markers).toEqual(between(12_799, 12_825))
    expect(reads.mock.calls.length).toBeLessThanOrEqual(3)
    reads.mockRestore()
  })

  test('parts come in any order, replace their span, and leave the rest uncovered', async () => {
    const id = await bookCalled('parts')
    const store = (from: number, to: number, text: string) =>
      replaceMarkersBetween(
        id,
        'e',
        { startMs: from * 1000, endMs: to * 1000 },
        between(from, to, text),
      )
    await store(300, 600, 'a')
    expect(await markersNear(id, 5000, 0, 0)).toEqual({ markers: [], isCovered: false })
    await store(0, 300, 'b')
    await store(250, 320, 'c')
    await replaceMarkersBetween(id, 'replaced', { startMs: 0, endMs: 1e6 }, [])
    expect(await markersNear(id, 5000, 999, 999)).toEqual({
      markers: [...between(0, 250, 'b'), ...between(250, 320, 'c'), ...between(320, 600, 'a')],
      isCovered: true,
    })
  })

  test('a write that fails halfway leaves the old markers', async () => {
    const id = await bookCalled('failing')
    await replaceMarkers(id, 'e', 'file', between(0, 5, 'old'))
    const write = files.write
    const writes = jest
      .spyOn(files, 'write')
      .mockImplementationOnce(write)
      .mockRejectedValueOnce(new Error('Full'))
    await expect(replaceMarkers(id, 'e', 'file', between(0, 300, 'new'))).rejects.toThrow('Full')
    writes.mockRestore()
    expect((await markerAtTime(id, 900)).text).toBe('old')
  })
})

describe('markers made elsewhere', () => {
  const sections = ['<p id="a">One fish. Two fish.</p><p>Red <b>fish</b>.</p>']
  const fit = async (text: string) =>
    fitMarkers(await openBuilt({ sections }), await readMarkerList(text), 10_000, 0.9)
  const good = [
    { cfi: 'epubcfi(/6/2[s0]!/4/2[a]/1:0)', startMs: 0, endMs: 1200, words: null },
    { cfi: 'epubcfi(/6/2!/4/2,/1:10,/1:19)', startMs: 1000, endMs: 2000, text: 'two fish' },
    { cfi: 'epubcfi(/6/2!/4/4)', startMs: 2000.4, endMs: 99_000 },
  ]

  test('points, ranges and elements become exact ranges with their text, in time order', async () => {
    const markers = await fit(JSON.stringify({ markers: [...good].reverse() }))
    expect(markers.map(({ text, startMs, endMs }) => [text, startMs, endMs])).toEqual([
      ['One fish.', 0, 1000],
      ['Two fish.', 1000, 2000],
      ['Red fish.', 2000, 10_000],
    ])
  })

  test.each([
    [{ startMs: -1 }, 'Marker 3: startMs must be'],
    [{ cfi: undefined }, 'Marker 3: cfi must be'],
    [{ endMs: 5 }, 'Marker 3 ends before it starts'],
    [{ cfi: 'epubcfi(/6/2!/4/8)' }, '1 of 3 do not point at their text'],
    [{ cfi: '");alert(1)//' }, '1 of 3 do not point at their text'],
    [{ text: 'Blue fish.' }, '1 of 3 do not point at their text'],
    [{ startMs: 50_000 }, '1 of 3 start after its end'],
    [{ startMs: 500 }, '1 of 3 go back in the text'],
    [{ startMs: 1000 }, 'a time of its own'],
  ])('a marker with %j is refused with the cause', async (change, detail) => {
    const text = JSON.stringify([good[0], good[1], { ...good[2], ...change }])
    await expect(fit(text)).rejects.toMatchObject({ detail: expect.stringContaining(detail) })
  })

  test('times in seconds, and too many markers, are refused', async () => {
    const inSeconds = good.map((marker, at) => ({ ...marker, startMs: at, endMs: at + 0.9 }))
    await expect(fit(JSON.stringify(inSeconds))).rejects.toThrow('too short')
    await expect(fit(JSON.stringify(Array(500_001).fill(0)))).rejects.toThrow('500,000')
  })

  test('a damaged file gives orderly markers or a refusal', async () => {
    const text = JSON.stringify({ markers: good })
    const patch = fc.constantFrom('', '0', '9', '-', '1e999', '"', ',', '/', '[', 'null', '{}')
    const mutated = fc.asyncProperty(
      fc.nat(text.length),
      fc.nat(6),
      patch,
      async (at, cut, added) => {
        const result = await fit(text.slice(0, at) + added + text.slice(at + cut)).catch(
          (error) => error,
        )
        if (!Array.isArray(result)) return expect(result).toBeInstanceOf(Failure)
        expect(
          result.filter(
            ({ startMs, endMs }, index) =>
              endMs <= startMs || endMs > (result[index + 1]?.startMs ?? 10_000),
          ),
        ).toEqual([])
      },
    )
    await fc.assert(mutated, { seed: 5, numRuns: 300 })
  })
})
