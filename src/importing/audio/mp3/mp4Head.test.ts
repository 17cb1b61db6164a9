import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import fc from 'fast-check'
import { bytesSource } from '@/lib/bytes'
import { buildAudio, buildFolder } from '@test/fixtures/audio'
import { bytesFrom, FRAME_MS, id3v1Tag, mp3Frames } from '@test/fixtures/audioBytes'
import { codedAudio } from '@test/fixtures/codedAudio'
import { mp4HeadFor } from './mp4Head'

const headFor = (file: Buffer) => mp4HeadFor(bytesSource(new Uint8Array(file)))

function packetsOf(path: string) {
  const query = '-v error -select_streams a -show_entries packet=pos,size,pts_time -of json'
  const { packets } = JSON.parse(String(execFileSync('ffprobe', [...query.split(' '), path])))
  return packets.map(({ pos, size, pts_time }) => ({ at: +pos, size: +size, ms: pts_time * 1000 }))
}

async function wrappedPacketsOf(file: Buffer) {
  const head = await headFor(file)
  const folder = buildFolder('wrapped', { 'a.m4a': bytesFrom(head, file) })
  return packetsOf(`${folder}/a.m4a`).map((packet) => ({ ...packet, at: packet.at - head.length }))
}

test('behind its head, a VBR MP3 has the same packets, at their counted times', async () => {
  const path = codedAudio['MP3 at a variable bit rate']()
  const expected = packetsOf(path).map((packet, index) => ({
    ...packet,
    ms: expect.closeTo((index * 576) / 22.05, 2),
  }))
  expect(await wrappedPacketsOf(readFileSync(path))).toEqual(expected)
})

test('junk between frames is left out, and takes no time', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 20, max: 90 }),
      fc.integer({ min: 1, max: 5000 }),
      async (count, junk) => {
        const part = mp3Frames(count, (index) => (index % 7 < 3 ? 32 : 128))
        const packets = await wrappedPacketsOf(
          bytesFrom(part, Buffer.alloc(junk), part, id3v1Tag('A', 'B', 'C')),
        )
        expect(packets).toHaveLength(2 * count)
        expect(packets[count]).toMatchObject({
          at: part.length + junk,
          ms: expect.closeTo(count * FRAME_MS, 2),
        })
      },
    ),
    { seed: 9, numRuns: 5 },
  ))

test.each(['a.mp3', 'a.m4b'])('%s at a constant bit rate needs no head', async (name) => {
  expect(await headFor(readFileSync(buildAudio({ name, seconds: 5 })))).toBeUndefined()
})
