import { fromBase64, toBase64 } from '@/lib/base64'
import { inlineScript } from '@/lib/inlineScript'

const POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval'",
  'worker-src blob:',
  'img-src data:',
].join('; ')

/** The empty icon keeps Android's web view from asking for one. */
export const hiddenPageHtml = (script: string) =>
  `<!doctype html><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<link rel="icon" href="data:,">
<script>${inlineScript(script)}</script>`

/** A phone's web view takes only text. */
export const encodeForPage = (message: unknown) =>
  JSON.stringify(message, (_key, value) =>
    value instanceof Uint8Array ? { $base64: toBase64(value) } : value,
  )

export const decodeFromApp = (text: string): unknown =>
  JSON.parse(text, (_key, value) =>
    typeof value?.$base64 === 'string' ? fromBase64(value.$base64) : value,
  )
