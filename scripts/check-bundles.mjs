// Both phones' bundles must compile to Hermes bytecode: this catches what only a browser accepts.
import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { run } from './run.mjs'

const FOLDER = '.expo/phone-bundles'
const HERMES_MAGIC = 0x1f1903c103bc1fc6n
const PLATFORMS = ['ios', 'android']

// Hermes ships no compiler for Linux on Arm.
const compiles = process.platform !== 'linux' || process.arch === 'x64'
const flags = PLATFORMS.flatMap((platform) => ['--platform', platform])
run('expo', 'export', ...flags, '--output-dir', FOLDER, ...(compiles ? [] : ['--no-bytecode']))

if (compiles) {
  const { fileMetadata } = JSON.parse(readFileSync(`${FOLDER}/metadata.json`, 'utf8'))
  for (const platform of PLATFORMS) {
    const bundle = readFileSync(`${FOLDER}/${fileMetadata[platform].bundle}`)
    assert.equal(bundle.readBigUInt64LE(), HERMES_MAGIC, `The ${platform} bundle is not bytecode`)
  }
} else console.log('Skipped: compiling to bytecode, which this processor has no compiler for.')
