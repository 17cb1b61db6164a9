import { execFileSync } from 'node:child_process'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { chromium, type Browser } from '@playwright/test'

/** One side of the seam, with its pages in a real browser. */
export type OpenPage = (
  browser: Browser,
  script: string,
  onMessage: (message: unknown) => void,
) => Promise<{ post(message: unknown): unknown; close(): unknown }>

/** Bundles source that imports from the app. esbuild's own API does not run inside Jest. */
export const bundled = (source: string) =>
  execFileSync('node_modules/.bin/esbuild', ['--bundle', '--loader=ts'], {
    input: source,
    encoding: 'utf8',
  })

/** A page that speaks first, and then answers each message with what `answer` makes of it. */
const pageThat = (answer: string) =>
  bundled(`
    import { linkToApp } from './src/platform/hiddenPageLink'
    const post = linkToApp(async (message) => post(await (${answer})(message)))
    post('</script> is here')`)

const WASM_WORKER = `WebAssembly.compile(Uint8Array.of(0, 97, 115, 109, 1, 0, 0, 0))
  .then(() => postMessage('compiled'), (error) => postMessage(String(error)))`

// In a process of its own, since the phones' presets load no .mjs file.
const findChromium = () =>
  execFileSync(
    process.execPath,
    ['-e', "import('./scripts/findProgram.mjs').then((it) => console.log(it.findChromium()))"],
    { encoding: 'utf8' },
  ).trim()

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms))

export function hiddenPageContract(openPage: OpenPage) {
  let browser: Browser
  beforeAll(async () => void (browser = await chromium.launch({ executablePath: findChromium() })))
  afterAll(() => browser.close())

  async function open(answer: string) {
    const heard: unknown[] = []
    const page = await openPage(browser, pageThat(answer), (message) => heard.push(message))
    async function next() {
      for (let tries = 0; heard.length === 0 && tries < 1000; tries++) await pause(20)
      return heard.shift()
    }
    expect(await next()).toBe('</script> is here')
    return { ...page, heard, next }
  }

  test('JSON crosses both ways whole and in order, and bytes arrive as bytes', async () => {
    const page = await open(`({ text, bytes }) =>
      ({ text, bytes: bytes instanceof Uint8Array ? [...bytes] : null })`)
    const text = '"\\\n\u2028 </script> 50% #1 Пьер 📖'
    const bytes = Uint8Array.from({ length: 70_000 }, (_, index) => index * 7).subarray(3)
    await page.post({ text, bytes })
    await page.post({ text: 'second' })
    expect(await page.next()).toEqual({ text, bytes: [...bytes] })
    expect(await page.next()).toEqual({ text: 'second', bytes: null })
    await page.close()
  })

  test('a page can run WebAssembly in a worker', async () => {
    const page = await open(`(source) => new Promise((resolve) => {
      const worker = new Worker(URL.createObjectURL(new Blob([source])))
      worker.onmessage = ({ data }) => resolve(data)
      worker.onerror = () => resolve('refused')
    })`)
    await page.post(WASM_WORKER)
    expect(await page.next()).toBe('compiled')
    await page.close()
  })

  test('a page has no network', async () => {
    const server = createServer((_request, response) => response.end())
    await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening))
    const page = await open(`(url) => new Promise((resolve) => {
      addEventListener('securitypolicyviolation', (event) => resolve(event.effectiveDirective))
      fetch(url, { mode: 'no-cors' }).then(() => resolve('fetched'), () => {})
    })`)
    await page.post(`http://127.0.0.1:${(server.address() as AddressInfo).port}/`)
    const outcome = await page.next()
    server.close()
    expect(outcome).toBe('connect-src')
    await page.close()
  })

  test('a closed page is heard no more, and another goes on', async () => {
    const ticking = `() => new Promise(() => setInterval(() => post('tick'), 10))`
    const [first, second] = [await open(ticking), await open(ticking)]
    await first.post('start')
    expect(await first.next()).toBe('tick')
    expect(second.heard).toEqual([])
    await first.close()
    first.heard.length = 0
    await second.post('start')
    for (let tick = 0; tick < 10; tick++) expect(await second.next()).toBe('tick')
    expect(first.heard).toEqual([])
    await second.close()
  })
}
