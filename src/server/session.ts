import { Failure } from '@/lib/failure'
import { hasStatus, requestJson, requestText } from '@/lib/request'
import { StatusSchema, TokensReplySchema } from './replies'

export const DEADLINE_MS = 15_000

export interface Tokens {
  access: string
  refresh?: string
}

export interface TokenStore {
  read(): Promise<Tokens | undefined>
  /** Undefined clears them. */
  write(tokens: Tokens | undefined): Promise<void>
}

class LoginNeeded extends Failure {
  constructor() {
    super('Log in to your server again', 'Open Settings, then Audiobookshelf.')
  }
}

export const checkStatus = (baseUrl: string, deadlineMs = DEADLINE_MS) =>
  requestJson(`${baseUrl}/status`, StatusSchema, { deadlineMs })

export async function requestTokens(baseUrl: string, username: string, password: string) {
  try {
    return await requestJson(`${baseUrl}/login`, TokensReplySchema, {
      deadlineMs: DEADLINE_MS,
      headers: { 'x-return-tokens': 'true' },
      json: { username, password },
    })
  } catch (error) {
    if (hasStatus(error, 401) || hasStatus(error, 400))
      throw new Failure('Wrong username or password')
    throw hasStatus(error, 429) ? new Failure('Too many attempts', 'Wait ten minutes.') : error
  }
}

export type Session = ReturnType<typeof createSession>

/** Keeps one server's tokens fresh. */
export function createSession(baseUrl: string, store: TokenStore) {
  let renewal: { of: string; tokens: Promise<Tokens> } | undefined

  const withRefreshToken = (token: string) =>
    ({ deadlineMs: DEADLINE_MS, method: 'POST', headers: { 'x-refresh-token': token } }) as const

  async function giveUp(): Promise<never> {
    await store.write(undefined)
    throw new LoginNeeded()
  }

  async function renew(refused: Tokens): Promise<Tokens> {
    const stored = await store.read()
    if (stored && stored.access !== refused.access) return stored
    if (!stored?.refresh) return giveUp()
    const tokens = await requestJson(
      `${baseUrl}/auth/refresh`,
      TokensReplySchema,
      withRefreshToken(stored.refresh),
    ).catch((error) => (hasStatus(error, 401) ? giveUp() : Promise.reject(error)))
    // The user may have logged out meanwhile.
    if (!(await store.read())) throw new LoginNeeded()
    await store.write(tokens)
    return tokens
  }

  /** Every request that the same token failed waits for the same renewal. */
  function renewOnce(refused: Tokens) {
    if (renewal?.of !== refused.access) {
      const tokens = renew(refused).finally(() => (renewal = undefined))
      renewal = { of: refused.access, tokens }
    }
    return renewal.tokens
  }

  return {
    /** Runs a request with the token, and once more with a new one after a 401. */
    async authorized<T>(request: (headers: Record<string, string>, tokens: Tokens) => Promise<T>) {
      const attempt = (tokens: Tokens) =>
        request({ Authorization: `Bearer ${tokens.access}` }, tokens)
      const tokens = (await store.read()) ?? (await giveUp())
      try {
        return await attempt(tokens)
      } catch (error) {
        if (!hasStatus(error, 401)) throw error
      }
      return attempt(await renewOnce(tokens)).catch((error) =>
        hasStatus(error, 401) ? giveUp() : Promise.reject(error),
      )
    },

    /** Clears the tokens, and then tells the server, which need not be reachable. */
    async logOut() {
      const refresh = (await store.read())?.refresh
      await store.write(undefined)
      if (refresh)
        void Promise.allSettled([requestText(`${baseUrl}/logout`, withRefreshToken(refresh))])
    },
  }
}
