import type { Browser } from '@playwright/test'
import { act, render } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { hiddenPageContract } from '@test/support/hiddenPageContract'
import { hiddenPages } from './hiddenPage'

let mockBrowser: Browser

/** Does in a tab what the library's native view does: load the page, and carry text both ways. */
function mockStartView({ newSource, onMessage }) {
  const tab = mockBrowser.newPage().then(async (opened) => {
    await opened.exposeFunction('toApp', (data) => onMessage({ nativeEvent: { data } }))
    await opened.addInitScript('window.ReactNativeWebView = { postMessage: (text) => toApp(text) }')
    await opened.route(newSource.baseUrl, (route) =>
      route.fulfill({ contentType: 'text/html', body: newSource.html }),
    )
    await opened.goto(newSource.baseUrl)
    return opened
  })
  const target = Platform.OS === 'ios' ? 'window' : 'document'
  return {
    post: async (data: string) =>
      (await tab).evaluate(
        `${target}.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}))`,
      ),
  }
}

// The tab outlives its view, so that what a closed page still says is the app's to ignore.
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => {
  const { useImperativeHandle, useState } = require('react')
  return {
    __esModule: true,
    Commands: { postMessage: (view, data) => view.post(data) },
    default: function NativeWebView({ ref, ...props }) {
      const [view] = useState(() => mockStartView(props))
      useImperativeHandle(ref, () => view)
      return null
    },
  }
})
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  __esModule: true,
  default: {},
}))

beforeEach(() => render(<hiddenPages.Host />))

hiddenPageContract(async (browser, script, onMessage) => {
  mockBrowser = browser
  let page: ReturnType<typeof hiddenPages.open>
  await act(async () => void (page = hiddenPages.open(script, { onMessage, onGone() {} })))
  return { post: page.post, close: () => act(async () => page.close()) }
})
