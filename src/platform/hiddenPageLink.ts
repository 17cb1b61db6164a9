import { decodeFromApp } from './hiddenPageWire'

/** Runs inside a hidden page. Gives the function that posts JSON to the app. */
export function linkToApp(receive: (message: unknown) => void): (message: unknown) => void {
  const { ReactNativeWebView: phone } = window as {
    ReactNativeWebView?: { postMessage(text: string): void }
  }
  if (phone) {
    // iOS fires at the window. Android fires at the document, without bubbling: capture hears both.
    window.addEventListener('message', ({ data }) => receive(decodeFromApp(data)), true)
    return (message) => phone.postMessage(JSON.stringify(message))
  }
  const { port1, port2 } = new MessageChannel()
  port1.onmessage = ({ data }) => receive(data)
  window.frameElement?.dispatchEvent(new MessageEvent('link', { ports: [port2] }))
  return (message) => port1.postMessage(message)
}
