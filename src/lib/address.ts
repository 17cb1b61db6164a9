import { Failure } from './failure'

/** A typed server address as a base URL with no trailing slash. HTTPS is assumed. */
export function parseAddress(typed: string): string {
  const text = typed.trim()
  const full = /^[a-z][a-z\d+.-]*:\/\//i.test(text) ? text : `https://${text}`
  const url = !/\s/.test(full) && URL.canParse(full) ? new URL(full) : undefined
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password) {
    throw new Failure('Enter an address such as https://example.org')
  }
  return url.origin + url.pathname.replace(/\/+$/, '')
}
