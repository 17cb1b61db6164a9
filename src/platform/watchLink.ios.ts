import { TurboModuleRegistry } from 'react-native'
import type { OpenWatchLink } from './watchLink.types'

export const openWatchLink: OpenWatchLink = () => {
  if (!TurboModuleRegistry.get('WatchConnectivity')) return undefined
  const {
    updateApplicationContext,
    watchEvents,
  }: typeof import('react-native-watch-connectivity') =
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- it throws at import without its native half
    require('react-native-watch-connectivity')
  return {
    listen: (answer) =>
      watchEvents.addListener('message', (message, reply) => {
        const state = answer(message)
        reply?.(state)
      }),
    publish: updateApplicationContext,
  }
}
