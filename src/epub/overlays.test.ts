import { openBuilt } from '@test/fixtures/epub'
import { narrationFiles, readOverlayClips } from './overlays'

const par = (text: string, audio: string, times: string) =>
  `<par><text src="${text}"/><audio src="${audio}" ${times}/></par>`

const book = () =>
  openBuilt({
    resources: { 'a.mp3': 'aa', 'z z.mp3': 'zzz', 'unused.mp3': 'u' },
    sections: [
      {
        body: '<p><span id="a">One <i>two.</i></span> <span id="b">Three.</span><img id="i"/></p>',
        overlay:
          `<seq>${par('c1.xhtml#a', 'z%20z.mp3', 'clipEnd="1500ms"')}</seq>` +
          par('c1.xhtml#b', 'z%20z.mp3', 'clipBegin="npt=1.5s" clipEnd="1:02:03.25"') +
          par('c1.xhtml#i', 'z%20z.mp3', '') +
          par('c1.xhtml#gone', 'z%20z.mp3', '') +
          par('c2.xhtml', 'a.mp3', 'clipBegin="0.5min"'),
      },
      '<p>Four.</p>',
      { body: '<p id="c">Five.</p>', overlay: par('c3.xhtml#c', 'absent.mp3', 'clipEnd="02:03"') },
    ],
  })

test('clips give their text, its range and their times in every form of clock', async () => {
  const clips = await readOverlayClips(await book())
  expect(clips.map((clip) => [clip.text, clip.audioHref, clip.beginMs, clip.endMs])).toEqual([
    ['One two.', 'EPUB/z z.mp3', 0, 1500],
    ['Three.', 'EPUB/z z.mp3', 1500, 3_723_250],
    ['Four.', 'EPUB/a.mp3', 30_000, undefined],
    ['Five.', 'EPUB/absent.mp3', 0, 123_000],
  ])
  expect(clips[0].cfi).toBe('epubcfi(/6/2!/4/2/2,/1:0,/2/1:4)')
})

test('the narration is the audio that overlays play, in their order', async () => {
  const files = await narrationFiles(await book())
  expect(files).toMatchObject([
    { path: 'EPUB/z z.mp3', size: 3 },
    { path: 'EPUB/a.mp3', size: 2 },
  ])
  expect([...(await (await files[0].open()).read(1, 9))]).toEqual([122, 122])
})
