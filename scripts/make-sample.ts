// Makes the sample book in assets/sample. Needs espeak-ng and ffmpeg: npx tsx scripts/make-sample.ts
import { execFileSync } from 'node:child_process'
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { strToU8, zipSync, type Zippable } from 'fflate'
import { guide } from './sample-guide'
import { chapterMetadata, silence, speak, SPEECH_FORMAT, speechMs } from './speak'

const FOLDER = 'assets/sample'
const PARAGRAPH_PAUSE_MS = 600
/** Fixed, so that the same text gives the same file. */
const MADE_AT = '2027-01-01T00:00:00Z'

function makeAudio(path: string) {
  let byteCount = 0
  const chapters = guide.chapters.map(({ title, paragraphs }) => {
    const spoken = [title, ...paragraphs].flatMap((text) => [
      silence(PARAGRAPH_PAUSE_MS),
      speak(text),
    ])
    const sound = Buffer.concat(spoken)
    const startMs = speechMs(byteCount)
    byteCount += sound.length
    return { title, sound, startMs, endMs: speechMs(byteCount) }
  })
  const scratch = mkdtempSync(join(tmpdir(), 'sample-'))
  const metadata = join(scratch, 'chapters.txt')
  writeFileSync(metadata, chapterMetadata(chapters))
  execFileSync(
    'ffmpeg',
    [
      ...['-v', 'error', '-y', ...SPEECH_FORMAT, '-i', '-', '-i', metadata, '-map_chapters', '1'],
      ...['-metadata', `title=${guide.title}`, '-metadata', `artist=${guide.author}`],
      ...['-c:a', 'aac', '-b:a', '32k', '-bitexact', '-movflags', '+faststart', '-f', 'ipod', path],
    ],
    { input: Buffer.concat(chapters.map(({ sound }) => sound)) },
  )
  rmSync(scratch, { recursive: true })
}

const page = (title: string, body: string) => `<?xml version="1.0" encoding="utf-8"?>
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops" lang="en">
<head><title>${title}</title></head>
<body>
${body}
</body>
</html>`

function makeEpub(path: string) {
  const each = (write: (name: string, title: string) => string) =>
    guide.chapters.map(({ title }, index) => write(`chapter-${index + 1}`, title)).join('\n')
  const links = each((name, title) => `<li><a href="${name}.xhtml">${title}</a></li>`)
  const entries: Zippable = {
    mimetype: [strToU8('application/epub+zip'), { level: 0 }],
    'META-INF/container.xml': strToU8(`<?xml version="1.0" encoding="utf-8"?>
<container version="1.0" xmlns="urn:oasis:names:tc:opendocument:xmlns:container">
<rootfiles><rootfile full-path="guide.opf" media-type="application/oebps-package+xml"/></rootfiles>
</container>`),
    'guide.opf': strToU8(`<?xml version="1.0" encoding="utf-8"?>
<package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="id">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
<dc:identifier id="id">urn:margent:guide</dc:identifier>
<dc:title>${guide.title}</dc:title>
<dc:creator>${guide.author}</dc:creator>
<dc:language>en</dc:language>
<meta property="dcterms:modified">${MADE_AT}</meta>
</metadata>
<manifest>
<item id="contents" href="contents.xhtml" media-type="application/xhtml+xml" properties="nav"/>
${each((name) => `<item id="${name}" href="${name}.xhtml" media-type="application/xhtml+xml"/>`)}
</manifest>
<spine>
${each((name) => `<itemref idref="${name}"/>`)}
</spine>
</package>`),
    'contents.xhtml': strToU8(page('Contents', `<nav epub:type="toc"><ol>${links}</ol></nav>`)),
  }
  guide.chapters.forEach(({ title, paragraphs }, index) => {
    const body = [`<h1>${title}</h1>`, ...paragraphs.map((text) => `<p>${text}</p>`)].join('\n')
    entries[`chapter-${index + 1}.xhtml`] = strToU8(page(title, body))
  })
  writeFileSync(path, zipSync(entries, { mtime: MADE_AT }))
}

mkdirSync(FOLDER, { recursive: true })
makeAudio(join(FOLDER, 'narration.m4b'))
makeEpub(join(FOLDER, 'guide.epub'))
