import { asFailure } from '@/lib/failure'
import { createChannel, type Channel } from '../channel'
import { pageFailed } from '../messages'

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void }
    /** Called by the script that the screen injects for each message. */
    receiveFromScreen(data: unknown): void
  }
}

/** The page's end of the protocol. Whatever fails unattended in the page goes to the screen. */
export function connectToScreen(): Channel {
  const { channel, receive } = createChannel((envelope) => {
    const text = JSON.stringify(envelope)
    if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text)
    else window.parent.postMessage(text, window.origin)
  })

  function report(error: unknown) {
    const { message, detail } = asFailure(error, 'Could not show this part of the book')
    channel.send(pageFailed, { message, detail })
  }

  window.addEventListener('unhandledrejection', (event) => {
    event.preventDefault()
    report(event.reason)
  })
  window.receiveFromScreen = (data) => {
    try {
      receive(data)
    } catch (error) {
      report(error)
    }
  }
  return channel
}
