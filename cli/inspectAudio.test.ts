import { readFileSync } from 'node:fs'
import { buildFolder } from '@test/fixtures/audio'
import { taggedMp3 } from '@test/fixtures/audioBytes'
import { corpusPath, hasCorpus } from '@test/support/corpus'
import { inspectAudio } from './inspectAudio'

const warnings = jest.spyOn(console, 'error').mockImplementation(() => {})

test('a folder gives its relative paths in play order, and names a bad file', async () => {
  const part = taggedMp3({ TPE1: 'Austen' })
  const folder = buildFolder('Emma', {
    'CD 10/a.mp3': part,
    'CD 2/b.mp3': part,
    'c.mp3': Buffer.alloc(0),
  })
  expect(await inspectAudio(`${folder}/`)).toEqual({
    title: 'Emma',
    author: 'Austen',
    durationMs: 2090,
    hasCover: false,
    files: ['CD 2/b.mp3', 'CD 10/a.mp3'],
    chapters: [
      { title: 'b', startMs: 0, endMs: 1045 },
      { title: 'a', startMs: 1045, endMs: 2090 },
    ],
    unreadable: [{ file: 'c.mp3', reason: 'The file is empty.' }],
  })
  expect(warnings).toHaveBeenCalledWith(expect.stringContaining('c.mp3'))
  await expect(inspectAudio(`${folder}/none`)).rejects.toThrow('no such file')
})

const corpusTest = hasCorpus ? test : test.skip

corpusTest('every corpus audio file gives its expected result', async () => {
  const expectations = JSON.parse(readFileSync(corpusPath('audio/expected.json'), 'utf8'))
  for (const [name, expected] of Object.entries(expectations)) {
    const inspection = inspectAudio(corpusPath('audio', name))
    if (expected.verdict === 'rejected') {
      const cause = expected.audioCutShort ? 'incomplete' : expected.reason === 'drm' ? 'DRM' : ''
      await expect(inspection).rejects.toMatchObject({
        message: 'This file is protected or unreadable',
        detail: expect.stringMatching(`^${name}\n.*${cause}`),
      })
      continue
    }
    const book = await inspection
    // The expected values of this file's APE tag stop at title and author; it has an album too.
    const album = name === 'ape-only.mp3' ? 'Papa֍rules' : expected.album
    const title = album ?? expected.title ?? name.replace(/\.\w+$/, '')
    expect(book).toMatchObject({
      title,
      author: expected.author ?? '',
      hasCover: expected.hasCover,
      files: [name],
    })
    expect([name, 'incomplete' in book]).toEqual([name, Boolean(expected.audioCutShort)])
    const lengthMs = expected.audioCutShort ? expected.decodedMs : expected.durationMs
    expect(Math.abs(book.durationMs - lengthMs)).toBeLessThanOrEqual(100)
    if (expected.audioCutShort) continue

    const marks = expected.chapters.filter((mark, n, all) => mark.startMs !== all[n + 1]?.startMs)
    const lone = {
      title: /<Name>(.*?)</.exec(expected.overdriveMarkersXml)?.[1] ?? title,
      startMs: 0,
    }
    expect(book.chapters).toMatchObject(marks.length > 0 ? marks : [lone])
    expect(book.chapters.at(-1).endMs).toBe(book.durationMs)
  }
})
