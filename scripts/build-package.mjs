// What `npm pack` ships: the browser app, and the command line as one file.
import { build } from 'esbuild'
import './build-web.mjs'

await build({
  entryPoints: ['cli/main.ts'],
  outfile: 'dist/cli.cjs',
  bundle: true,
  platform: 'node',
  target: 'node20',
  banner: { js: '#!/usr/bin/env node' },
})
