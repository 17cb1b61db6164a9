import { join } from 'node:path'
import { parseArgs } from 'node:util'
import { asFailure, Failure } from '@/lib/failure'

const USAGE = `Usage:
  inspect AUDIO           an audiobook's title, files and chapters
  inspect BOOK.epub       an EPUB's identifier, title and contents
  pair AUDIO BOOK.epub    the contents entry of each audio chapter
  align AUDIO BOOK.epub   sentence markers that the app can import (needs ffmpeg)
  serve [--port 8080]     the browser app, on localhost
AUDIO is a file or a folder.`

// Each command loads only its own modules, which keeps the quick ones quick.
async function runCommand([command, ...paths]: string[], port: string): Promise<object> {
  const [first, second] = paths
  switch (`${command}/${paths.length}`) {
    case 'inspect/1':
      return /\.epub$/i.test(first)
        ? (await import('./inspectEpub')).inspectEpub(first)
        : (await import('./inspectAudio')).inspectAudio(first)
    case 'pair/2':
      return (await import('./pair')).pair(first, second)
    case 'align/2':
      return (await import('./align')).align(first, second)
    case 'serve/0': {
      // Beside this file's folder, both in a checkout and in the packed dist/.
      const folder = join(__dirname, '../dist/web')
      return { url: (await (await import('./serve')).serve(folder, Number(port))).url }
    }
    default:
      throw new Failure(USAGE)
  }
}

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { port: { type: 'string', default: '8080' }, help: { type: 'boolean', short: 'h' } },
  })
  console.log(values.help ? USAGE : JSON.stringify(await runCommand(positionals, values.port)))
}

main().catch((error) => {
  const { message, detail } = asFailure(error)
  console.error(detail ? `${message}\n${detail}` : message)
  process.exitCode = 1
})
