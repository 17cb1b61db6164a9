import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import Parser from 'web-tree-sitter'

const SWIFT = 'node_modules/expo-audio/ios'
const KOTLIN = 'node_modules/expo-audio/android/src/main/java/expo/modules/audio'
const SENSORS = 'node_modules/expo-sensors/android/src/main/java/expo/modules/sensors'

/** Each changed file, with what it must now say. */
const CHANGES = [
  [`${SWIFT}/AudioModule.swift`, 'Float(min(rate, 3.0))'],
  [`${SWIFT}/AudioPlaylist.swift`, 'min(rate, 3.0)'],
  [`${SWIFT}/AudioPlayer.swift`, 'ref.playImmediately(atRate: effectiveRate)'],
  [`${SWIFT}/AudioPlayer.swift`, 'seek.\n    updateStatus(with: ["mediaServicesDidReset": true])'],
  [`${SWIFT}/AudioUtils.swift`, 'AVURLAssetPreferPreciseDurationAndTimingKey: true'],
  [`${KOTLIN}/AudioPlayer.kt`, 'rate.coerceIn(0.1f, 3.0f)'],
  [`${KOTLIN}/AudioPlaylist.kt`, 'rate.coerceIn(0.1f, 3.0f)'],
  [`${KOTLIN}/service/AudioControlsService.kt`, 'override fun seekToPrevious() = seekBack()'],
  [`${KOTLIN}/service/AudioControlsService.kt`, 'commands.add(Player.COMMAND_SEEK_TO_NEXT)'],
  [`${SENSORS}/SensorProxy.kt`, 'isObserving && sensorType != Sensor.TYPE_ACCELEROMETER'],
  [`${SENSORS}/SensorSubscription.kt`, 'SensorManager.SENSOR_DELAY_GAME'],
]

const languages = new Map<string, Parser.Language>()

/** The lines of the syntax errors in a source file. */
async function errorLines(path: string, source: string) {
  const name = path.endsWith('.kt') ? 'kotlin' : 'swift'
  if (!languages.has(name)) {
    const grammar = readFileSync(`node_modules/tree-sitter-wasms/out/tree-sitter-${name}.wasm`)
    languages.set(name, await Parser.Language.load(grammar))
  }
  const parser = new Parser()
  parser.setLanguage(languages.get(name))
  const faultsIn = (node: Parser.SyntaxNode): number[] =>
    node.isError || node.isMissing
      ? [node.startPosition.row]
      : node.hasError
        ? node.children.flatMap(faultsIn)
        : []
  return faultsIn(parser.parse(source).rootNode)
}

beforeAll(() => Parser.init())

test.each(CHANGES)('the patch of %s applied, and parses: %s', async (path, change) => {
  const source = readFileSync(path, 'utf8')
  expect(source).toContain(change)
  // The grammars lack some new syntax, so only the lines around the change are judged.
  const line = source.slice(0, source.indexOf(change)).split('\n').length - 1
  const near = (lines: number[]) => lines.filter((other) => Math.abs(other - line) <= 5)
  const sound = await errorLines(path, source)
  expect(near(sound)).toEqual([])
  expect(await errorLines(path, source.replace(change, `${change} ) ]`))).not.toEqual(sound)
})

test.each([
  ['android', ['expo-audio', 'expo-sensors']],
  ['apple', ['expo-audio']],
])('on %s the patched modules are built from source, not taken prebuilt', (platform, modules) => {
  const linker = 'node_modules/expo-modules-autolinking/bin/expo-modules-autolinking.js'
  const json = execFileSync(process.execPath, [linker, 'resolve', '-p', platform, '--json'])
  const { buildFromSource } = JSON.parse(json.toString()).configuration
  expect(buildFromSource).toEqual(expect.arrayContaining(modules))
})
