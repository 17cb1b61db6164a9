import type { OpenWatchLink } from './watchLink.types'

// A browser has no watch. Another page of the same origin can play its part over this channel.
export const openWatchLink: OpenWatchLink = () => {
  const channel = new BroadcastChannel('margent-watch')
  return {
    listen(answer) {
      channel.onmessage = ({ data }) => channel.postMessage(answer(data))
      return () => (channel.onmessage = null)
    },
    publish: (state) => channel.postMessage(state),
  }
}
