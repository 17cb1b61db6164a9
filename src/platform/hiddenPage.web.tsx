import { createStore } from '@/lib/store'
import type { HiddenPages } from './hiddenPage.types'
import { hiddenPageHtml } from './hiddenPageWire'

export const hiddenPages: HiddenPages = {
  open(script, { onMessage }) {
    const frame = document.createElement('iframe')
    let port: MessagePort | undefined
    frame.addEventListener('link', (event) => {
      port = (event as MessageEvent).ports[0]
      port.onmessage = ({ data }) => onMessage(data)
    })
    frame.hidden = true
    frame.srcdoc = hiddenPageHtml(script)
    document.body.append(frame)
    return {
      post: (message) => port?.postMessage(message),
      close() {
        port?.close()
        frame.remove()
      },
    }
  },
  // A browser lets workers go on in a tab that is out of sight.
  canRun: createStore(true),
  Host: () => null,
}
