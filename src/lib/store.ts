export type Unsubscribe = () => void

export interface Readable<T> {
  get(): T
  subscribe(listener: () => void): Unsubscribe
}

export interface Store<T> extends Readable<T> {
  set(value: T): void
}

/** Events that leave no state behind. */
export function createSignal<Event = void>() {
  const listeners = new Set<(event: Event) => void>()
  return {
    emit(event: Event) {
      for (const listener of [...listeners]) listener(event)
    },
    subscribe(listener: (event: Event) => void): Unsubscribe {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  }
}

export function createStore<T>(initial: T): Store<T> {
  const changed = createSignal()
  let current = initial
  return {
    get: () => current,
    set(value) {
      if (Object.is(value, current)) return
      current = value
      changed.emit()
    },
    subscribe: changed.subscribe,
  }
}
