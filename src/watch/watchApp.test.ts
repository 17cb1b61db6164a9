import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'
import { NOTHING_PLAYING, WATCH_COMMANDS, WatchMessageSchema } from './protocol'

const swift = (name) => readFileSync(`targets/watch/${name}`, 'utf8')
const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map((match) => match.slice(1).join(' '))

test('the watch and the phone name the same commands and fields', () => {
  const messages = swift('Messages.swift')
  const swiftTypes = { boolean: 'Bool', string: 'String', number: 'Int' }
  expect(captures(messages, /^ {2}case (\w+)$/gm)).toEqual(WATCH_COMMANDS)
  expect(captures(messages, /^ +"(\w+)":/gm)).toEqual(Object.keys(WatchMessageSchema.entries))
  expect(captures(messages, /^ {2}let (\w+): (\w+)$/gm)).toEqual(
    Object.entries(NOTHING_PLAYING).map(([name, value]) => `${name} ${swiftTypes[typeof value]}`),
  )
})

test('the watch’s screen has a control for every command', () => {
  const sent = captures(swift('ControlsView.swift'), /(?:control|send)\(\.(\w+)/g)
  expect(new Set(sent)).toEqual(new Set(WATCH_COMMANDS))
})

test('the Swift source parses', () => {
  // In a process of its own, since the parser's loader does not run inside Jest.
  const script = `
    const Parser = require('web-tree-sitter')
    Parser.init().then(async () => {
      const parser = new Parser()
      parser.setLanguage(await Parser.Language.load('node_modules/tree-sitter-wasms/out/tree-sitter-swift.wasm'))
      const sources = JSON.parse(require('fs').readFileSync(0, 'utf8'))
      console.log(JSON.stringify(sources.map((source) => parser.parse(source).rootNode.hasError)))
      process.exit()
    })`
  const sources = readdirSync('targets/watch')
    .filter((name) => name.endsWith('.swift'))
    .map(swift)
  const input = JSON.stringify([...sources, 'struct Broken { func ('])
  const errors = JSON.parse(execFileSync('node', ['--liftoff-only', '-e', script], { input }))
  expect(errors).toEqual([...sources.map(() => false), true])
})
