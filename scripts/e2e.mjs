import { run } from './run.mjs'

run('node', 'scripts/build-web.mjs')
run('playwright', 'test', ...process.argv.slice(2))
