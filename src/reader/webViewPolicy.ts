import type { WebViewProps } from 'react-native-webview'

/** The page's origin, which it shares with nothing. The name is reserved and is never fetched. */
const PAGE_ORIGIN = 'https://reader-page.invalid/'

/**
 * Replaces the library's settings, which allow every navigation and access to the app's files.
 * `onGone` must mount a new web view: Android cannot use one again once its process has died.
 */
export function webViewPolicy(html: string, onGone: () => void): WebViewProps {
  let hasLoaded = false
  return {
    source: { html, baseUrl: PAGE_ORIGIN },
    // An address that is not listed here would be handed to the system's browser unasked.
    originWhitelist: ['*'],
    onShouldStartLoadWithRequest({ url, isTopFrame }) {
      // iOS asks about the page itself and about each section's frame; Android about neither.
      if (url === 'about:srcdoc' || url === 'about:blank') return isTopFrame === false
      return url === PAGE_ORIGIN && !hasLoaded
    },
    onLoadEnd() {
      hasLoaded = true
    },
    onContentProcessDidTerminate: onGone,
    onRenderProcessGone: onGone,
    onOpenWindow: undefined,
    javaScriptCanOpenWindowsAutomatically: false,
    setSupportMultipleWindows: false,
    allowingReadAccessToURL: undefined,
    allowFileAccess: false,
    allowFileAccessFromFileURLs: false,
    allowUniversalAccessFromFileURLs: false,
    domStorageEnabled: false,
    mixedContentMode: 'never',
    allowsLinkPreview: false,
    dataDetectorTypes: ['none'],
    contentInsetAdjustmentBehavior: 'never',
    overScrollMode: 'never',
    // The reader has its own size setting, and Android's would break fixed layouts.
    textZoom: 100,
    style: { flex: 1, backgroundColor: 'transparent' },
  }
}
