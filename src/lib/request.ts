import * as v from 'valibot'
import { Failure } from './failure'

export const MAX_REPLY_BYTES = 64 * 1024 * 1024

export type RequestProblem = 'timeout' | 'unreachable' | 'status' | 'malformed' | 'tooLarge'

const MESSAGES: Record<RequestProblem, string> = {
  timeout: 'The server took too long to answer',
  unreachable: 'The server could not be reached',
  status: 'The server refused the request',
  malformed: 'The server’s reply was not understood',
  tooLarge: 'The server’s reply is over the limit of 64 MiB',
}

export class RequestFailure extends Failure {
  constructor(
    readonly problem: RequestProblem,
    readonly status?: number,
  ) {
    super(MESSAGES[problem], status === undefined ? undefined : `Status ${status}`)
  }
}

export interface RequestOptions {
  /** Covers the whole reply, not only its headers. */
  deadlineMs: number
  method?: 'GET' | 'POST' | 'PATCH'
  headers?: Record<string, string>
  json?: unknown
  signal?: AbortSignal
}

async function readBounded(response: Response): Promise<string> {
  const reader = response.body?.getReader()
  if (!reader) return ''
  const decoder = new TextDecoder()
  let text = ''
  let bytes = 0
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    bytes += part.value.length
    if (bytes > MAX_REPLY_BYTES) throw new RequestFailure('tooLarge')
    text += decoder.decode(part.value, { stream: true })
  }
  return text + decoder.decode()
}

export async function requestText(url: string, options: RequestOptions): Promise<string> {
  const { deadlineMs, json, signal, method = json === undefined ? 'GET' : 'POST' } = options
  const controller = new AbortController()
  const abort = () => controller.abort()
  const timer = setTimeout(abort, deadlineMs)
  if (signal?.aborted) abort()
  signal?.addEventListener('abort', abort)
  try {
    const response = await fetch(url, {
      method,
      headers: {
        ...(json === undefined ? {} : { 'Content-Type': 'application/json' }),
        ...options.headers,
      },
      body: json === undefined ? undefined : JSON.stringify(json),
      credentials: 'omit',
      signal: controller.signal,
    })
    if (!response.ok) throw new RequestFailure('status', response.status)
    if (Number(response.headers.get('Content-Length')) > MAX_REPLY_BYTES) {
      throw new RequestFailure('tooLarge')
    }
    return await readBounded(response)
  } catch (error) {
    if (error instanceof RequestFailure || signal?.aborted) throw error
    throw new RequestFailure(controller.signal.aborted ? 'timeout' : 'unreachable')
  } finally {
    clearTimeout(timer)
    signal?.removeEventListener('abort', abort)
    abort()
  }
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
