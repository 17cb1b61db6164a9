import { useEffect, useEffectEvent, useState } from 'react'
import { asFailure, type Failure } from './failure'

/** The result of `load` for `key`. It loads again when the key changes, and on `retry`. */
export function useLoad<T>(key: unknown, load: () => Promise<T>) {
  const [attempt, setAttempt] = useState(0)
  const [done, setDone] = useState<{
    key: unknown
    attempt: number
    value?: T
    failure?: Failure
  }>()
  const start = useEffectEvent(load)

  useEffect(() => {
    let wanted = true
    start().then(
      (value) => wanted && setDone({ key, attempt, value }),
      (error) => wanted && setDone({ key, attempt, failure: asFailure(error) }),
    )
    return () => {
      wanted = false
    }
  }, [key, attempt])

  const current = done && done.key === key && done.attempt === attempt ? done : undefined
  return {
    loading: !current,
    value: current?.value,
    failure: current?.failure,
    retry: () => setAttempt((count) => count + 1),
  }
}
