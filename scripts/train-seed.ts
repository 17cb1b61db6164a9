// usage: npx tsx scripts/train-seed.ts NARRATION_FOLDER   (needs ffmpeg and espeak-ng)
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { PUBLIC_DOMAIN_BOOKS, trainEnglishSeed, trainLatinSeed } from './seed/seeds'

const SIGNIFICANT_DIGITS = 5

const [narration] = process.argv.slice(2)
if (!narration) throw new Error(`Name the folder that holds ${PUBLIC_DOMAIN_BOOKS.join(', ')}`)

const folders = PUBLIC_DOMAIN_BOOKS.map((name) => join(narration, name))
const seeds = { english: trainEnglishSeed(folders), latin: trainLatinSeed(folders) }
const shorten = (_: string, value: unknown) =>
  value instanceof Float64Array
    ? Array.from(value, (number) => Number(number.toPrecision(SIGNIFICANT_DIGITS)))
    : value
writeFileSync('src/alignment/aligner/model/seeds.json', `${JSON.stringify(seeds, shorten)}\n`)
