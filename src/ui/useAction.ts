import { useRef, useState } from 'react'
import { asFailure, type Failure } from '@/lib/failure'

/** Work that a screen waits for: one run at a time, with its failure kept to be shown. */
export function useAction<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>) {
  const [state, setState] = useState<{ busy: boolean; failure?: Failure }>({ busy: false })
  const running = useRef(false)

  function run(...args: Args) {
    if (running.current) return
    running.current = true
    setState({ busy: true })
    const finish = (failure?: Failure) => {
      running.current = false
      setState({ busy: false, failure })
    }
    work(...args).then(
      () => finish(),
      (error) => finish(asFailure(error)),
    )
  }

  return { ...state, run }
}
