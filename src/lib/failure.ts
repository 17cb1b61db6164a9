import { createSignal } from './store'

/** An error whose message is written for the user. `detail` names the file or the cause. */
export class Failure extends Error {
  constructor(
    message: string,
    readonly detail?: string,
  ) {
    super(message)
  }
}

/** Any thrown value as a Failure; one that was not written for the user goes under `message`. */
export function asFailure(error: unknown, message = 'Something went wrong'): Failure {
  if (error instanceof Failure) return error
  return new Failure(message, error instanceof Error ? error.message : String(error))
}

/** Failures of work that no screen waits for. The app shows each one. */
export const unattendedFailures = createSignal<Failure>()

/** Lets work run on without a caller, and shows its failure to the user. */
export function inBackground(work: Promise<unknown>, message?: string): void {
  work.catch((error) => unattendedFailures.emit(asFailure(error, message)))
}
