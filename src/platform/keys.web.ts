import type { KeyboardEvent } from 'react'
import type { OnKeys } from './keys.types'

export const onKeys: OnKeys = (handlers) => ({
  onKeyDown(event: KeyboardEvent) {
    const handler = handlers[event.key]
    if (!handler) return
    event.preventDefault()
    event.stopPropagation()
    handler()
  },
})

export const scrolledByKeys = { tabIndex: 0 }
