import { useEffect, useEffectEvent } from 'react'
import type { Channel, Message } from '../channel'

export function useMessage<Payload>(
  channel: Channel,
  message: Message<Payload>,
  handle: (payload: Payload) => void,
) {
  const onMessage = useEffectEvent(handle)
  useEffect(() => channel.on(message, (payload) => onMessage(payload)), [channel, message])
}
