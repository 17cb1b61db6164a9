import { act, render, screen } from '@testing-library/react-native'
import { Linking, Platform } from 'react-native'
import { bytesSource } from '@/lib/bytes'
import { Failure } from '@/lib/failure'
import { BookPage } from './BookPage'
import { createReader } from './createReader'
import { markNoted } from './messages'

// Only the native view is replaced: the reader library and the web view's own logic are real.
const mockInject = jest.fn()
const mockDecide = jest.fn()
jest.mock('react-native-webview/src/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: ({ ref, ...props }) => {
    require('react').useImperativeHandle(ref, () => ({}))
    return require('react').createElement('RNCWebView', { ...props, testID: 'web view' })
  },
  Commands: { injectJavaScript: (_view, script) => mockInject(script) },
}))
jest.mock('react-native-webview/src/NativeRNCWebViewModule', () => ({
  __esModule: true,
  default: { shouldStartLoadWithLockIdentifier: (allowed) => mockDecide(allowed) },
}))
// Metro bundles the web view's source, where Jest would take its compiled copy.
jest.mock('react-native-webview', () => require('react-native-webview/src/index'))
jest.mock('@/platform/ids', () => require('@test/fakes/ids'))

const PLACE = { cfi: 'epubcfi(/6/8!/4/10/1:7)', fraction: 0.4 }
const DEATH = Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone'

const view = () => screen.getByTestId('web view')
const fire = (name: string, nativeEvent = {}) =>
  act(async () => void view().props[name]({ nativeEvent, persist() {} }))
const fromPage = (type: string, payload: unknown = null) =>
  fire('onMessage', { data: JSON.stringify({ type, payload }) })

/** Runs the injected scripts as a page would, and gives the messages that they deliver. */
function delivered() {
  const messages = []
  for (const [script] of mockInject.mock.calls.splice(0)) {
    new Function('receiveFromScreen', script)((message) => messages.push(message))
  }
  return messages
}

async function openPage() {
  jest.clearAllMocks()
  const reader = createReader({
    bookId: 'book',
    openSource: async () => bytesSource(Uint8Array.of(1, 2, 3, 4, 5)),
    savePlace() {},
    onFailure(failure) {
      throw failure
    },
  })
  reader.open({ fraction: 0 })
  await render(<BookPage reader={reader} />)
  await screen.findByTestId('web view')
  return reader
}

async function allows(url: string, isTopFrame = true) {
  await fire('onShouldStartLoadWithRequest', { url, isTopFrame, lockIdentifier: 1 })
  return mockDecide.mock.lastCall[0]
}

test('the web view gets its page as text, and no access to files or windows', async () => {
  await openPage()
  const { newSource, ...props } = view().props
  expect(newSource.uri).toBeUndefined()
  expect(newSource.html).toContain("default-src 'none'")
  expect(props).toMatchObject({
    allowFileAccess: false,
    allowFileAccessFromFileURLs: false,
    allowUniversalAccessFromFileURLs: false,
    javaScriptCanOpenWindowsAutomatically: false,
    hasOnOpenWindowEvent: false,
  })
  expect(props.allowingReadAccessToURL).toBeUndefined()
})

test('only the page and its frames load, and nothing is handed to the system unasked', async () => {
  await openPage()
  const openURL = jest.spyOn(Linking, 'openURL')
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(true)
  const { baseUrl } = view().props.newSource
  expect(await allows(baseUrl)).toBe(true)
  await fire('onLoadingFinish', { url: baseUrl })
  expect(await allows('about:srcdoc', false)).toBe(true)

  const refused = [baseUrl, 'http://127.0.0.1/', 'file:///book', 'tel:1', 'margent://', 'data:,x']
  for (const url of refused) {
    expect([url, await allows(url), await allows(url, false)]).toEqual([url, false, false])
  }
  expect(await allows('about:blank')).toBe(false)
  expect(openURL).not.toHaveBeenCalled()
})

test('the page reads the book through the screen, and text stays data in a script', async () => {
  const reader = await openPage()
  const hostile = `epubcfi(/6/2[');throw 1;("</script>\u2028]!/4)`
  reader.keep(markNoted, [hostile])
  await fromPage('reader.ready')
  await fromPage('reader.askBytes', { id: 7, offset: 1, length: 3 })
  expect(delivered()).toEqual([
    { type: 'reader.noted', payload: [hostile] },
    { type: 'reader.open', payload: { size: 5, at: { fraction: 0 } } },
    { type: 'reader.bytes', payload: { id: 7, base64: 'AgME' } },
  ])
})

test('after the system kills its process, a new web view opens at the same place', async () => {
  const reader = await openPage()
  reader.keep(markNoted, [PLACE.cfi])
  for (let deaths = 0; deaths < 5; deaths++) {
    await fromPage('reader.ready')
    await fromPage('reader.shown', { contents: [], isRightToLeft: false })
    await fromPage('reader.place', PLACE)
    const dead = view()
    await fire(DEATH)
    expect(await screen.findByTestId('web view')).not.toBe(dead)
  }
  delivered()
  await fromPage('reader.ready')
  expect(delivered()).toEqual([
    { type: 'reader.noted', payload: [PLACE.cfi] },
    { type: 'reader.open', payload: { size: 5, at: { cfi: PLACE.cfi } } },
  ])
})

test('a page that keeps dying before it shows anything ends in a message', async () => {
  const reader = await openPage()
  for (let deaths = 0; deaths < 4; deaths++) {
    expect(reader.shown.get()).toBeUndefined()
    await fire(DEATH)
    await screen.findByTestId('web view')
  }
  expect(reader.shown.get()).toBeInstanceOf(Failure)
})
