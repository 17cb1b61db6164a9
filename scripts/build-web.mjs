import { run } from './run.mjs'

run('node', 'scripts/build-pages.mjs')
run('expo', 'export', '--platform', 'web', '--output-dir', 'dist/web', '--max-workers', '2')
