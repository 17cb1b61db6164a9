import { act, render, screen } from '@testing-library/react-native'
import { AppState, Linking, Platform } from 'react-native'
import { hiddenPages } from './hiddenPage'
import { decodeFromApp } from './hiddenPageWire'

const mockCommands = { postMessage: jest.fn() }
const mockModule = { shouldStartLoadWithLockIdentifier: jest.fn() }

// The library's own JavaScript runs; only its native view and module are replaced.
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => {
  const { createElement, useImperativeHandle } = require('react')
  return {
    __esModule: true,
    get Commands() {
      return mockCommands
    },
    default: function NativeWebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({}))
      return createElement('RNCWebView', { ...props, testID: 'web view' })
    },
  }
})
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  __esModule: true,
  get default() {
    return mockModule
  },
}))

const nativeView = () => screen.queryByTestId('web view', { includeHiddenElements: true })

const fire = (name: string, nativeEvent = {}) =>
  act(() => nativeView().props[name]({ nativeEvent, persist() {}, isDefaultPrevented: () => true }))

async function open(script = 'start()') {
  const events = { onMessage: jest.fn(), onGone: jest.fn() }
  await render(<hiddenPages.Host />)
  expect(nativeView()).toBeNull()
  let page: ReturnType<typeof hiddenPages.open>
  await act(async () => void (page = hiddenPages.open(script, events)))
  return { ...events, ...page }
}

test('JSON comes from the page, and JSON with bytes goes to it', async () => {
  const page = await open('say("</script>")')
  expect(nativeView().props.messagingEnabled).toBe(true)
  expect(nativeView().props.newSource.html.match(/<\/script>/g)).toHaveLength(1)
  await fire('onMessage', { data: '{"id":1}' })
  expect(page.onMessage).toHaveBeenCalledWith({ id: 1 })

  const answer = { id: 1, result: Uint8Array.from({ length: 20_000 }, (_, index) => index) }
  page.post(answer)
  expect(decodeFromApp(mockCommands.postMessage.mock.lastCall[1])).toEqual(answer)
  await act(async () => page.close())
  expect(nativeView()).toBeNull()
  expect(page.onGone).not.toHaveBeenCalled()
})

test.each([
  Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone',
  'onLoadingError',
])('%s removes the web view and reports it gone', async (name) => {
  const page = await open()
  await fire(name)
  expect(page.onGone).toHaveBeenCalledTimes(1)
  expect(nativeView()).toBeNull()
})

test('the page loads, and can go nowhere else', async () => {
  const page = await open()
  const allows = async (url: string) => {
    await fire('onShouldStartLoadWithRequest', { url, lockIdentifier: 1 })
    return mockModule.shouldStartLoadWithLockIdentifier.mock.lastCall[0]
  }
  expect(await allows(nativeView().props.newSource.baseUrl)).toBe(true)
  expect(await allows('https://example.org/')).toBe(false)
  expect(await allows('tel:1')).toBe(false)
  expect(Linking.canOpenURL).not.toHaveBeenCalled()
  await act(async () => page.close())
})

test('pages run under a system sheet, but not in the background', () => {
  const runsWhen = (currentState: string) => {
    Object.assign(AppState, { currentState })
    return hiddenPages.canRun.get()
  }
  expect(['active', 'inactive', 'background'].map(runsWhen)).toEqual([true, true, false])
})
