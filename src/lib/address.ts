import { Failure } from './failure'

const PROBLEM = 'Enter an address such as https://example.org'

function baseUrlOf(typed: string) {
  const text = typed.trim()
  const full = /^[a-z][a-z\d+.-]*:\/\//i.test(text) ? text : `https://${text}`
  const url = !/\s/.test(full) && URL.canParse(full) ? new URL(full) : undefined
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password) return undefined
  return url.origin + url.pathname.replace(/\/+$/, '')
}

/** What to show beside the field, if anything. */
export const addressProblem = (typed: string) => (baseUrlOf(typed) ? undefined : PROBLEM)

/** A typed server address as a base URL with no trailing slash. HTTPS is assumed. */
export function parseAddress(typed: string): string {
  const baseUrl = baseUrlOf(typed)
  if (!baseUrl) throw new Failure(PROBLEM)
  return baseUrl
}
