import * as v from 'valibot'
import { createSignal, type Unsubscribe } from '@/lib/store'

/** One kind of message between the screen and the page. */
export interface Message<Payload> {
  type: string
  schema: v.GenericSchema<unknown, Payload>
}

/** Types hold a dot, as in `display.style`, which keeps them apart from the library's own. */
export const defineMessage = <Payload>(
  type: `${string}.${string}`,
  schema: v.GenericSchema<unknown, Payload>,
): Message<Payload> => ({ type, schema })

const EnvelopeSchema = v.object({ type: v.string(), payload: v.optional(v.unknown()) })
export type Envelope = v.InferOutput<typeof EnvelopeSchema>

export interface Channel {
  /** The payload must survive JSON. */
  send<Payload>(message: Message<Payload>, payload: Payload): void
  on<Payload>(message: Message<Payload>, handle: (payload: Payload) => void): Unsubscribe
}

/** Either end of the protocol. A handler never sees a payload that fails its message's schema. */
export function createChannel(post: (envelope: Envelope) => void) {
  const arrived = createSignal<Envelope>()
  const channel: Channel = {
    send: ({ type }, payload) => post({ type, payload }),
    on: ({ type, schema }, handle) =>
      arrived.subscribe((envelope) => {
        if (envelope.type === type) handle(v.parse(schema, envelope.payload))
      }),
  }
  return { channel, receive: (data: unknown) => arrived.emit(v.parse(EnvelopeSchema, data)) }
}
