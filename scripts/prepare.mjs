import { run } from './run.mjs'

run('patch-package', '--error-on-fail')
// Installing from a git URL packs the project without running `prepack`. That is the one time
// when npm prepares it on behalf of another folder.
const isForAnother = (process.env.INIT_CWD ?? process.cwd()) !== process.cwd()
run('node', isForAnother ? 'scripts/build-package.mjs' : 'scripts/build-pages.mjs')
