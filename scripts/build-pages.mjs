// Bundles the code that runs inside a web view or a worker. Each `x.worker.ts` and `x.page.ts`
// under src/ becomes `x.worker.generated.ts` or `x.page.generated.ts`, which exports its script.
import { readdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { build } from 'esbuild'
import './build-fonts.mjs'
import './build-icons.mjs'

const sources = readdirSync('src', { recursive: true, encoding: 'utf8' })

// Workers go first, since a page may carry one.
for (const suffix of ['.worker.ts', '.page.ts']) {
  for (const name of sources.filter((source) => source.endsWith(suffix))) {
    const entry = join('src', name)
    const { outputFiles } = await build({
      entryPoints: [entry],
      bundle: true,
      minify: true,
      write: false,
      target: ['safari16.4', 'chrome105'],
    })
    const script = JSON.stringify(outputFiles[0].text)
    writeFileSync(entry.replace(/ts$/, 'generated.ts'), `export default ${script} as string\n`)
  }
}
