import { AppState, StyleSheet, View } from 'react-native'
import { WebView } from 'react-native-webview'
import { createStore } from '@/lib/store'
import { useStore } from '@/lib/useStore'
import type { HiddenPageEvents, HiddenPages } from './hiddenPage.types'
import { encodeForPage, hiddenPageHtml } from './hiddenPageWire'

/** A worker needs a page with an origin. This name is reserved, and is never fetched. */
const ORIGIN = 'https://hidden-page.invalid/'

interface OpenPage extends HiddenPageEvents {
  key: number
  source: { html: string; baseUrl: string }
  attach(view: WebView<object> | null): void
}

const openPages = createStore<readonly OpenPage[]>([])
let openedCount = 0

function Host() {
  return useStore(openPages).map(({ key, source, attach, onMessage, onGone }) => (
    <View key={key} style={styles.unseen} aria-hidden>
      <WebView<object>
        ref={attach}
        source={source}
        // The library hands any address that is not listed here to the system's browser.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => url === ORIGIN || url === 'about:blank'}
        onMessage={({ nativeEvent }) => onMessage(JSON.parse(nativeEvent.data))}
        onError={onGone}
        onContentProcessDidTerminate={onGone}
        onRenderProcessGone={onGone}
      />
    </View>
  ))
}

export const hiddenPages: HiddenPages = {
  open(script, events) {
    let view: WebView<object> | null = null
    const isOpen = () => openPages.get().includes(page)
    const close = () => openPages.set(openPages.get().filter((other) => other !== page))
    const page: OpenPage = {
      key: ++openedCount,
      source: { html: hiddenPageHtml(script), baseUrl: ORIGIN },
      attach(attached) {
        view = attached
      },
      onMessage: (message) => isOpen() && events.onMessage(message),
      onGone() {
        if (!isOpen()) return
        // Android cannot use a web view again once its process has died.
        close()
        events.onGone()
      },
    }
    openPages.set([...openPages.get(), page])
    return { post: (message) => isOpen() && view?.postMessage(encodeForPage(message)), close }
  },
  canRun: {
    get: () => AppState.currentState !== 'background',
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', listener)
      return () => subscription.remove()
    },
  },
  Host,
}

const styles = StyleSheet.create({
  // iOS suspends a web view that is not in the window, so it stays there, one clear point in size.
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
})
