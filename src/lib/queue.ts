/** Runs each piece of work after the one before it has settled. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve()
  return <T>(work: () => Promise<T>): Promise<T> => {
    const turn = last.then(work)
    last = turn.catch(() => 'its caller gets the failure')
    return turn
  }
}
