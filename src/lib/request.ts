import * as v from 'valibot'
import { Failure } from './failure'

const MAX_REPLY_BYTES = 64 * 1024 * 1024

const MESSAGES = {
  timeout: 'The server took too long to answer',
  unreachable: 'The server could not be reached',
  status: 'The server refused the request',
  redirected: 'This address leads on to another: enter that one instead',
  malformed: 'The server’s reply was not understood',
  tooLarge: 'The server’s reply is too large',
}

export class RequestFailure extends Failure {
  constructor(
    readonly problem: keyof typeof MESSAGES,
    readonly status?: number,
    detail = status === undefined ? undefined : `Status ${status}`,
  ) {
    super(MESSAGES[problem], detail)
  }
}

export const hasStatus = (error: unknown, status: number) =>
  error instanceof RequestFailure && error.status === status

export const isUnanswered = (error: unknown) =>
  error instanceof RequestFailure && ['timeout', 'unreachable'].includes(error.problem)

export interface RequestOptions {
  /** Covers the whole reply, not only its headers. */
  deadlineMs: number
  method?: 'GET' | 'POST' | 'PATCH'
  headers?: Record<string, string>
  json?: unknown
  signal?: AbortSignal
}

export interface StreamOptions extends RequestOptions {
  maxBytes?: number
  /** For a download: the deadline starts again with each piece. */
  rolling?: boolean
}

/** Hands the reply's body to `take` piece by piece. What `take` throws reaches the caller as it is. */
export async function requestPieces(
  url: string,
  options: StreamOptions,
  take: (piece: Uint8Array, status: number) => unknown,
): Promise<void> {
  const { json, signal, headers = {}, maxBytes = MAX_REPLY_BYTES } = options
  const controller = new AbortController()
  const abort = () => controller.abort()
  let timer = setTimeout(abort, options.deadlineMs)
  if (signal?.aborted) abort()
  signal?.addEventListener('abort', abort)

  function onNetworkError(error: unknown): never {
    if (signal?.aborted) throw error
    throw new RequestFailure(controller.signal.aborted ? 'timeout' : 'unreachable')
  }
  const tooLarge = () =>
    new RequestFailure('tooLarge', undefined, `The limit is ${Math.ceil(maxBytes / 2 ** 20)} MiB.`)

  try {
    const hasBody = json !== undefined
    const response = await fetch(url, {
      method: options.method ?? (hasBody ? 'POST' : 'GET'),
      headers: hasBody ? { 'Content-Type': 'application/json', ...headers } : headers,
      body: hasBody ? JSON.stringify(json) : undefined,
      credentials: 'omit',
      // A password, a token or a note goes only to the address that the user gave.
      redirect: hasBody || Object.keys(headers).length > 0 ? 'manual' : 'follow',
      signal: controller.signal,
    }).catch(onNetworkError)
    if (response.type === 'opaqueredirect' || (response.status >= 300 && response.status < 400)) {
      throw new RequestFailure('redirected')
    }
    if (!response.ok) throw new RequestFailure('status', response.status)
    if (Number(response.headers.get('Content-Length')) > maxBytes) throw tooLarge()

    const reader = response.body?.getReader()
    for (let bytes = 0; reader;) {
      const { done, value } = await reader.read().catch(onNetworkError)
      if (done) break
      bytes += value.length
      if (bytes > maxBytes) throw tooLarge()
      await take(value, response.status)
      if (!options.rolling) continue
      clearTimeout(timer)
      timer = setTimeout(abort, options.deadlineMs)
    }
  } catch (error) {
    abort()
    throw error
  } finally {
    clearTimeout(timer)
    signal?.removeEventListener('abort', abort)
  }
}

export async function requestText(url: string, options: RequestOptions): Promise<string> {
  const decoder = new TextDecoder()
  let text = ''
  await requestPieces(url, options, (piece) => (text += decoder.decode(piece, { stream: true })))
  return text + decoder.decode()
}

export async function requestJson<Schema extends v.GenericSchema>(
  url: string,
  schema: Schema,
  options: RequestOptions,
): Promise<v.InferOutput<Schema>> {
  const text = await requestText(url, options)
  const reply = v.safeParse(v.pipe(v.string(), v.parseJson(), schema as v.GenericSchema), text)
  if (!reply.success) throw new RequestFailure('malformed')
  return reply.output
}
