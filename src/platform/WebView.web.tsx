import { useEffect, useImperativeHandle, useRef, type Ref } from 'react'

interface Props {
  ref: Ref<{ injectJavaScript(script: string): void }>
  source: { html: string }
  onMessage(event: { nativeEvent: { data: string } }): void
}

/** As much of react-native-webview as the reader uses, over an iframe. */
export function WebView({ ref, source, onMessage }: Props) {
  const frame = useRef<HTMLIFrameElement>(null)

  useImperativeHandle(
    ref,
    () => ({
      injectJavaScript(text) {
        const page = frame.current?.contentDocument
        if (!page) return
        const script = page.createElement('script')
        // A phone's web view exempts injected scripts from the page's policy; here they need its nonce.
        script.nonce = page.scripts[0]?.nonce
        script.text = text
        page.head.append(script)
        script.remove()
      },
    }),
    [],
  )

  useEffect(() => {
    const listen = ({ source: sender, data }: MessageEvent) => {
      if (sender === frame.current?.contentWindow) onMessage({ nativeEvent: { data } })
    }
    window.addEventListener('message', listen)
    return () => window.removeEventListener('message', listen)
  }, [onMessage])

  return (
    <iframe
      ref={frame}
      title="Book"
      srcDoc={source.html}
      sandbox="allow-scripts allow-same-origin"
      style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
    />
  )
}
