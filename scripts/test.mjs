import { existsSync, mkdirSync, readFileSync } from 'node:fs'
import { availableParallelism } from 'node:os'
import { installPackages, installPrograms } from './install.mjs'
import { run } from './run.mjs'

const JEST_REPORT = '.expo/jest.json'

/**
 * @param {string} title
 * @param {() => void} work
 */
function step(title, work) {
  console.log(`\n== ${title}`)
  const start = Date.now()
  work()
  console.log(`== ${title}: passed in ${Math.round((Date.now() - start) / 1000)} s`)
}

function listSkipped() {
  /** @type {{ testResults: { assertionResults: { status: string, fullName: string }[] }[] }} */
  const { testResults } = JSON.parse(readFileSync(JEST_REPORT, 'utf8'))
  console.log(
    '\nThere is no ../shared/corpus, so the browser tests marked "-" above were skipped, and:',
  )
  for (const { status, fullName } of testResults.flatMap((file) => file.assertionResults)) {
    if (status === 'pending') console.log(`  - ${fullName}`)
  }
}

step('Install', () => {
  installPackages()
  installPrograms()
  mkdirSync('.expo', { recursive: true })
  run('node', 'scripts/build-pages.mjs')
})
step('Prettier', () => run('prettier', '--check', '--log-level=warn', '.'))
step('ESLint', () => run('npm', 'run', '-s', 'lint'))
step('tsc', () => run('tsc'))
step('Jest', () =>
  run('jest', `--maxWorkers=${availableParallelism()}`, '--json', `--outputFile=${JEST_REPORT}`),
)
step('Phone bundles', () => run('node', 'scripts/check-bundles.mjs'))
step('Browser tests', () => run('node', 'scripts/e2e.mjs'))
if (!existsSync('../shared/corpus')) listSkipped()
