import { readFileSync } from 'node:fs'
import { buildSync } from 'esbuild'
import type { AlignedPart } from '@/alignment/aligner/types'
import pageScript from '@/alignment/device/page/aligner.page.generated'
import type { Assignment, Ending } from '@/alignment/device/protocol'
import { servePage } from '@/alignment/device/servePage'
import { bytesSource } from '@/lib/bytes'
import type { HiddenPageEvents } from '@/platform/hiddenPage.types'
import { encodeForPage, hiddenPageHtml } from '@/platform/hiddenPageWire'
import { startStandIn } from './standIn'
import type { WebViewDriver } from './webkit'

/** How react-native-webview's native side delivers `postMessage` on each phone. */
const DELIVERY_TARGET = { ios: 'window', android: 'document' }

/** Stands in for the object that the library puts into a page before its scripts run. */
const BRIDGE = `<script>
  const outbox = []
  let wake = () => {}
  window.ReactNativeWebView = { postMessage: (text) => (outbox.push(String(text)), wake()) }
  window.takeMessages = async () => {
    if (outbox.length === 0) await new Promise((resolve) => ((wake = resolve), setTimeout(resolve, 200)))
    return outbox.splice(0)
  }
</script>`

async function load(view: WebViewDriver, html: string) {
  const server = await startStandIn((_, response) =>
    response.writeHead(200, { 'Content-Type': 'text/html' }).end(html),
  )
  await view.goto(server.url).finally(server.stop)
}

/** Gives a function that decodes part of a file in the browser, as the aligner's page does. */
export async function openDecoder(view: WebViewDriver) {
  const entryPoints = ['test/support/decodeSlice.entry.ts']
  const [script] = buildSync({ entryPoints, bundle: true, write: false }).outputFiles
  await load(view, hiddenPageHtml(script.text))
  return async (path: string, startMs: number, endMs: number) => {
    const call = `decodeSlice('${readFileSync(path, 'base64')}', ${startMs}, ${endMs})`
    const { samples, cause } = (await view.evaluate(call)) as { samples: string; cause?: string }
    return { heard: new Float32Array(new Uint8Array(Buffer.from(samples, 'base64')).buffer), cause }
  }
}

interface PhoneRun extends Partial<Pick<Assignment, 'heardMs' | 'resume' | 'redo'>> {
  audio: Uint8Array
  durationMs: number
  epub: Uint8Array
}

/** Runs the real page against the app's real answers, with only a phone's text messages between. */
export async function alignAsPhone(view: WebViewDriver, phone: 'ios' | 'android', run: PhoneRun) {
  const { audio, durationMs, epub, heardMs = 0, resume, redo } = run
  const parts: AlignedPart[] = []
  const answers: string[] = []
  let ending: Ending | undefined
  let page: HiddenPageEvents
  const close = servePage(
    (events) => {
      page = events
      return { post: (message) => answers.push(encodeForPage(message)), close() {} }
    },
    {
      assignment: async () => ({
        audioFiles: [{ name: 'book', durationMs }],
        hints: { chapters: [], pins: [] },
        ...{ heardMs, resume, redo },
      }),
      open: async (file) => bytesSource(new Uint8Array(file === 'epub' ? epub : audio)),
      heardMs: () => heardMs,
      onPart: async (part) => void parts.push(part),
      onEnd: (given) => (ending = given),
      onLost: () => (ending = { outcome: 'broken', cause: 'The page was lost' }),
    },
  )
  try {
    await load(view, hiddenPageHtml(pageScript).replace('<script>', `${BRIDGE}<script>`))
    while (!ending) {
      for (const text of (await view.evaluate('takeMessages()')) as string[]) {
        page.onMessage(JSON.parse(text))
      }
      await new Promise(setImmediate)
      for (const data of answers.splice(0)) {
        const event = `new MessageEvent('message', ${JSON.stringify({ data })})`
        await view.evaluate(`${DELIVERY_TARGET[phone]}.dispatchEvent(${event})`)
      }
    }
    return { ending, parts, markers: parts.flatMap((part) => part.markers) }
  } finally {
    close()
  }
}
