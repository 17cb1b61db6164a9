import { bytesSource } from '@/lib/bytes'
import { createReader } from './createReader'
import { placeChanged } from './messages'

const NOTE = 'epubcfi(/6/2!/4/2/1:0)'
const FURTHER = 'epubcfi(/6/2!/4/8/1:0)'

afterEach(() => jest.useRealTimers())

test('a long look at a note costs the reading place only once the text moves on', () => {
  jest.useFakeTimers()
  const saved: string[] = []
  const reader = createReader({
    bookId: 'book',
    openSource: async () => bytesSource(new Uint8Array(0)),
    savePlace: ({ cfi }) => saved.push(cfi),
    onFailure() {},
  })
  const show = (cfi: string) =>
    reader.receive({ type: placeChanged.type, payload: { cfi, fraction: 0.1 } })
  reader.visitFrom({ fraction: 0.8 })
  show(NOTE)
  jest.advanceTimersByTime(60 * 60_000)
  // A page that the system killed meanwhile tells its place again.
  show(NOTE)
  show(FURTHER)
  expect(saved).toEqual([FURTHER])
})
