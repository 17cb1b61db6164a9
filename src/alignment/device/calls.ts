import * as v from 'valibot'
import { asFailure, Failure } from '@/lib/failure'

const CallSchema = v.object({ id: v.number(), name: v.string(), argument: v.optional(v.unknown()) })

interface Answer {
  id: number
  result?: unknown
  failure?: { message: string; detail?: string }
}

type Post = (message: unknown) => void
type Method = (argument: never) => Promise<unknown>

export type Call<Api extends Record<keyof Api, Method>> = <Name extends keyof Api>(
  name: Name,
  ...argument: Parameters<Api[Name]>
) => ReturnType<Api[Name]>

/** Calls the functions of `Api` across a message channel. Hand every answer to `receive`. */
export function createCaller<Api extends Record<keyof Api, Method>>(post: Post) {
  const waiting = new Map<number, (answer: Answer) => void>()
  let lastId = 0
  const call = (name: keyof Api, argument?: unknown) =>
    new Promise((resolve, reject) => {
      waiting.set(++lastId, ({ result, failure }) =>
        failure ? reject(new Failure(failure.message, failure.detail)) : resolve(result),
      )
      post({ id: lastId, name, argument })
    })
  return {
    call: call as unknown as Call<Api>,
    receive(message: unknown) {
      const answer = message as Answer
      waiting.get(answer.id)?.(answer)
      waiting.delete(answer.id)
    },
  }
}

/** The other end: works out one call's answer, which carries a failure in place of throwing it. */
export async function answerCall(
  message: unknown,
  perform: (name: string, argument: unknown) => Promise<unknown>,
): Promise<Answer> {
  const { id, name, argument } = v.parse(CallSchema, message)
  try {
    return { id, result: await perform(name, argument) }
  } catch (error) {
    const { message, detail } = asFailure(error)
    return { id, failure: { message, detail } }
  }
}
