import {
  epubjs,
  Reader as LibraryReader,
  ReaderProvider,
  useReader,
  type ReaderProps,
} from '@epubjs-react-native/core'
import { memo, useEffect, useState } from 'react'
import { newId } from '@/platform/ids'
import type { Reader } from './createReader'
import pageScript from './page/reader.page.generated'
import { pageHtml } from './pageHtml'
import { webViewPolicy } from './webViewPolicy'

const unused = () => Promise.reject(new Error('The page reads the book through the screen'))

/** The library would write its page to files. Ours is handed over as text, with no file access. */
const NO_FILES: ReturnType<ReaderProps['fileSystem']> = {
  file: null,
  progress: 0,
  downloading: false,
  size: 0,
  error: null,
  success: false,
  documentDirectory: '',
  cacheDirectory: '',
  bundleDirectory: undefined,
  writeAsStringAsync: async () => {},
  readAsStringAsync: unused,
  deleteAsync: unused,
  downloadFile: unused,
  getFileInfo: unused,
}
const noFiles = () => NO_FILES
const nothing = () => <></>

/** The book's text. When the system kills the web view, a new one opens at the same place. */
export const BookPage = memo(function BookPage({ reader }: { reader: Reader }) {
  const [life, setLife] = useState(0)
  return (
    <ReaderProvider key={life}>
      <Page reader={reader} onGone={() => reader.pageDied() && setLife(life + 1)} />
    </ReaderProvider>
  )
})

function Page({ reader, onGone }: { reader: Reader; onGone(): void }) {
  const { injectJavascript } = useReader()
  const [policy] = useState(() => webViewPolicy(pageHtml([epubjs, pageScript], newId()), onGone))

  useEffect(
    // JSON is a JavaScript expression, so whatever a payload holds stays data.
    () =>
      reader.connect((envelope) =>
        injectJavascript(`receiveFromScreen(${JSON.stringify(envelope)});true`),
      ),
    [reader, injectJavascript],
  )

  return (
    <LibraryReader
      src="book.epub"
      fileSystem={noFiles}
      webViewProps={policy}
      onWebViewMessage={reader.receive}
      renderLoadingFileComponent={nothing}
      renderOpeningBookComponent={nothing}
      openingBookComponentContainerStyle={{ display: 'none' }}
    />
  )
}
