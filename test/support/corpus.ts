import { existsSync } from 'node:fs'
import { join, resolve } from 'node:path'

const root = resolve('../shared/corpus')

/** The public test files are optional: a test that needs them is skipped without them. */
export const hasCorpus = existsSync(root)

export const corpusPath = (...names: string[]) => join(root, ...names)
