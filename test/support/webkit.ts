import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createServer, type AddressInfo } from 'node:net'
import { setTimeout as sleep } from 'node:timers/promises'
import { findProgram } from '../../scripts/findProgram.mjs'

const START_LIMIT_MS = 30_000
const SCRIPT_LIMIT_MS = 100_000

/** What Playwright's page and WebKit's driver have in common. */
export interface WebViewDriver {
  goto(url: string): Promise<unknown>
  /** Gives the value of an expression, once it has settled. */
  evaluate(expression: string): Promise<unknown>
}

export const hasWebKit = ['WebKitWebDriver', 'xvfb-run'].every((name) => findProgram(name))

async function freePort() {
  const server = createServer()
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const { port } = server.address() as AddressInfo
  await once(server.close(), 'close')
  return port
}

/** Runs `work` in WebKitGTK, which shares its engine with iOS, though not its audio decoders. */
export async function withWebKit<T>(work: (view: WebViewDriver) => Promise<T>): Promise<T> {
  const port = await freePort()
  const driver = spawn('xvfb-run', ['-a', 'WebKitWebDriver', `--port=${port}`], {
    detached: true,
    stdio: 'ignore',
  })
  const url = `http://127.0.0.1:${port}`

  async function send(path: string, body: unknown) {
    const response = await fetch(url + path, { method: 'POST', body: JSON.stringify(body) })
    const { value } = await response.json()
    if (!response.ok) throw new Error(`WebKit: ${value.error}: ${value.message}`)
    return value
  }

  try {
    const deadline = Date.now() + START_LIMIT_MS
    while (!(await fetch(`${url}/status`).catch(() => undefined))) {
      if (Date.now() > deadline) throw new Error('WebKitWebDriver did not start')
      await sleep(100)
    }
    const capabilities = { alwaysMatch: { timeouts: { script: SCRIPT_LIMIT_MS } } }
    const session = `/session/${(await send('/session', { capabilities })).sessionId}`
    return await work({
      goto: (address) => send(`${session}/url`, { url: address }),
      evaluate: (expression) =>
        send(`${session}/execute/sync`, { script: `return (${expression})`, args: [] }),
    })
  } finally {
    // The display, the driver and the browser are one process group.
    process.kill(-driver.pid)
  }
}
