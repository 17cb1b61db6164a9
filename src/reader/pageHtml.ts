import { inlineScript } from '@/lib/inlineScript'

/** Every section's frame inherits this: only our two scripts run, and nothing is fetched. */
const policyFor = (nonce: string) =>
  [
    "default-src 'none'",
    `script-src 'nonce-${nonce}'`,
    "style-src 'unsafe-inline'",
    'img-src blob: data:',
    'font-src blob: data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ')

/** The reader's whole page. The empty icon keeps Android's web view from asking for one. */
export const pageHtml = (scripts: string[], nonce: string) =>
  `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policyFor(nonce)}">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=1">
<meta http-equiv="x-dns-prefetch-control" content="off">
<link rel="icon" href="data:,"><title>Book</title></head><body>
${scripts.map((script) => `<script nonce="${nonce}">${inlineScript(script)}</script>`).join('')}
</body></html>`
