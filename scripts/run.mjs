import { spawnSync } from 'node:child_process'
import { delimiter, resolve } from 'node:path'

process.env.PATH = resolve('node_modules/.bin') + delimiter + process.env.PATH
process.env.EXPO_OFFLINE ??= '1'
process.env.EXPO_NO_TELEMETRY ??= '1'

/**
 * Runs a command in the foreground, and ends this process if it fails.
 * @param {string} command
 * @param {string[]} args
 */
export function run(command, ...args) {
  const shell = process.platform === 'win32'
  const { status } = spawnSync(command, args, { stdio: 'inherit', shell })
  if (status !== 0) process.exit(status ?? 1)
}
