import { Failure } from '@/lib/failure'
import type { BecomeSoleInstance } from './soleInstance.types'

/** A reloading page holds the lock a moment longer than it shows. */
const HANDOVER_MS = 400

let claim: Promise<void> | undefined

export const becomeSoleInstance: BecomeSoleInstance = (onWait) =>
  (claim ??= new Promise((resolve, reject) => {
    if (!isSecureContext) {
      throw new Failure(
        'Open Margent over HTTPS or on localhost',
        'Browsers keep files only there.',
      )
    }
    const timer = setTimeout(onWait, HANDOVER_MS)
    const holdUntilClosed = () => {
      clearTimeout(timer)
      resolve()
      return new Promise<never>(() => {})
    }
    navigator.locks.request('margent', holdUntilClosed).catch(reject)
  }))
