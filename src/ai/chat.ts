import * as v from 'valibot'
import { parseAddress } from '@/lib/address'
import { Failure } from '@/lib/failure'
import { RequestFailure, requestJson } from '@/lib/request'

export interface Provider {
  baseUrl: string
  model: string
  apiKey: string
}

export interface Prompt {
  instruction: string
  text: string
}

const DEADLINE_MS = 30_000
const COMPLETIONS_PATH = '/chat/completions'
/** Reasoning models put their thoughts before the answer. */
const THOUGHTS = /^\s*<think>[\s\S]*?(<\/think>|$)/

const ReplySchema = v.object({
  choices: v.array(
    v.object({
      message: v.object({
        content: v.nullish(
          v.union([v.string(), v.array(v.object({ text: v.optional(v.string(), '') }))]),
          '',
        ),
      }),
    }),
  ),
})

const STATUS_MESSAGES: Record<number, string | undefined> = {
  401: 'Check your API key',
  403: 'The provider does not allow this key to do that',
  404: 'Check the base URL and the model name',
  429: 'The provider is busy, or your quota is used up',
}

function inProviderWords(failure: RequestFailure): Failure {
  const { problem, status = 0, detail } = failure
  if (problem === 'redirected' || problem === 'tooLarge') return failure
  if (problem === 'timeout') return new Failure('Provider not responding')
  if (problem === 'unreachable') return new Failure('The provider could not be reached')
  if (problem !== 'status') return new Failure('The provider’s reply was not understood')
  return new Failure(STATUS_MESSAGES[status] ?? 'The provider refused the request', detail)
}

export function baseUrlOf(typed: string): string {
  const address = parseAddress(typed)
  return address.endsWith(COMPLETIONS_PATH) ? address.slice(0, -COMPLETIONS_PATH.length) : address
}

export async function complete(provider: Provider, prompt: Prompt) {
  const { baseUrl, model, apiKey } = provider
  if (/[^!-~]/.test(apiKey)) {
    throw new Failure('Check your API key', 'It has a space or a character that no key has.')
  }
  const { choices } = await requestJson(baseUrl + COMPLETIONS_PATH, ReplySchema, {
    deadlineMs: DEADLINE_MS,
    headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
    json: {
      model,
      messages: [
        { role: 'system', content: prompt.instruction },
        { role: 'user', content: prompt.text },
      ],
    },
  }).catch((error) =>
    Promise.reject(error instanceof RequestFailure ? inProviderWords(error) : error),
  )
  const content = choices[0]?.message.content ?? ''
  const text = typeof content === 'string' ? content : content.map((part) => part.text).join('')
  const answer = text.replace(THOUGHTS, '').trim()
  if (answer === '') throw new Failure('The provider sent an empty reply')
  return answer
}
