import { readdirSync, statSync } from 'node:fs'
import { basename, dirname, join, resolve } from 'node:path'
import { buildChapters } from '@/importing/chapters'
import { durationOf } from '@/importing/draft'
import { readDraft } from '@/importing/readDraft'
import { refusalOf, remarksOn } from '@/importing/remarks'
import { Failure } from '@/lib/failure'
import { openFileSource } from './fileSource'

const statOf = (path: string) => statSync(path, { throwIfNoEntry: false })

/** Links to files are followed, and links to folders are not, since they may go round. */
const pathsUnder = (root: string, prefix = ''): string[] =>
  readdirSync(join(root, prefix), { withFileTypes: true }).flatMap((entry) =>
    entry.isDirectory() ? pathsUnder(root, `${prefix}${entry.name}/`) : [prefix + entry.name],
  )

function pick(input: string) {
  const stat = statOf(input)
  if (!stat) throw new Failure('There is no such file or folder', input)
  const [root, name] = stat.isDirectory() ? [input, basename(input)] : [dirname(input), '']
  const files = (stat.isDirectory() ? pathsUnder(input) : [basename(input)]).flatMap((path) => {
    const found = statOf(join(root, path))
    const open = async () => openFileSource(join(root, path))
    return found?.isFile() ? [{ path, size: found.size, open }] : []
  })
  return { root, name, files }
}

/** Reads a file or a folder as the app would. What the app would point out goes to standard error. */
export async function readAudioInput(path: string) {
  const { root, ...picked } = pick(resolve(path))
  const draft = await readDraft(picked)
  const refusals = draft.refused.map((refusal) => refusalOf([refusal]))
  for (const { message, detail } of [...refusals, ...remarksOn(draft)]) {
    console.error([message, detail].filter(Boolean).join('\n'))
  }
  return {
    title: draft.title,
    author: draft.author,
    durationMs: durationOf(draft.files),
    hasCover: draft.cover !== undefined,
    files: draft.files.map(({ picked: file, durationMs, cutShort }) => ({
      path: join(root, file.path),
      relativePath: file.path,
      durationMs,
      cutShort,
    })),
    chapters: buildChapters(draft.files, draft.title),
    refused: draft.refused,
  }
}
