import { withSource } from '@/lib/bytes'
import type { Sha256 } from '@/platform/digest.types'
import type { FileStore } from '@/platform/files.types'

// These run in Jest and in a real browser's page, so they bring their own way of comparing.
function same(actual: unknown, expected: unknown) {
  const [got, wanted] = [actual, expected].map((value) => JSON.stringify(value))
  if (got !== wanted) throw new Error(`Expected ${wanted}, and got ${got}`)
}

const fails = (work: Promise<unknown>) =>
  work.then(
    () => false,
    () => true,
  )

export const FILES_CONTRACT: Record<string, (files: FileStore) => Promise<void>> = {
  async 'a file written in pieces reads back at any place, also by reads that overlap'(files) {
    const sink = await files.create('pieces/deep/audio.mp3')
    await sink.write(Uint8Array.of(0, 1, 2))
    await sink.write(Uint8Array.of(9, 3, 4, 5, 9).subarray(1, 4))
    await sink.close()
    await withSource(files.open('pieces/deep/audio.mp3'), async ({ size, read }) => {
      const parts = await Promise.all([
        read(4, 10),
        read(0, 2),
        read(6, 1),
        read(50, 1),
        read(1, 0),
      ])
      same([size, parts.map((part) => [...part])], [6, [[4, 5], [0, 1], [], [], []]])
    })
  },
  async 'a write replaces the whole file, and the last of several wins'(files) {
    await files.write('text/a b%é.json', 'a much longer first text')
    await Promise.all(['one', 'två ☃'].map((text) => files.write('text/a b%é.json', text)))
    same(await files.readText('text/a b%é.json'), 'två ☃')
    same(await files.list('text'), ['a b%é.json'])
    await files.write('text/bytes', Uint8Array.of(0, 104, 105, 0).subarray(1, 3))
    same(await files.readText('text/bytes'), 'hi')
  },
  async 'a moved file takes the place of another'(files) {
    await files.write('moving/a', 'the old text')
    await files.write('moving/b', 'new')
    await files.move('moving/b', 'moving/a')
    same([await files.list('moving'), await files.readText('moving/a')], [['a'], 'new'])
  },
  async 'a folder goes with all that it holds, and spares one whose name starts the same'(files) {
    for (const path of ['gone/a/b', 'gone/c', 'gone-not/d']) await files.write(path, 'x')
    same((await files.list('gone')).sort(), ['a', 'c'])
    same([await files.exists('gone/a'), await files.exists('gone/c')], [true, true])
    await files.remove('gone')
    same([await files.exists('gone/c'), await files.exists('gone-not/d')], [false, true])
  },
  async 'what is missing lists as empty, removes quietly, and fails to open'(files) {
    await files.remove('never/there')
    same([await files.list('never'), await files.exists('never/there')], [[], false])
    same([await fails(files.open('never/there')), await fails(files.readText('no'))], [true, true])
  },
  async 'a file whose writing was given up can be removed'(files) {
    const sink = await files.create('given-up/audio.m4b')
    await sink.write(new Uint8Array(1000))
    await sink.abort()
    await files.remove('given-up')
    same(await files.exists('given-up'), false)
  },
  async 'a file keeps its address, and there is room for more'(files) {
    await files.write('shown/cover.jpg', 'x')
    same(await files.uriOf('shown/cover.jpg'), await files.uriOf('shown/cover.jpg'))
    same((await files.freeBytes()) > 0, true)
  },
}

export async function digestContract(sha256: Sha256) {
  const digest = await sha256(new TextEncoder().encode('-abc-').subarray(1, 4))
  same([digest.length, ...digest.subarray(0, 4)], [32, 0xba, 0x78, 0x16, 0xbf])
}
