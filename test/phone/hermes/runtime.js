// The Hermes that runs here is older than the phones'. This adds only what theirs has built in or
// gets from React Native, so that a use of anything else fails here as it would there.
import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding-lite.js'

class Utf8Decoder extends TextDecoder {
  constructor(label, options) {
    super(label, options)
    if (this.encoding !== 'utf-8') throw new RangeError(`Unknown encoding: ${label}`)
  }
}

Object.assign(globalThis, {
  TextDecoder: Utf8Decoder,
  TextEncoder,
  console: { log: globalThis.print },
  queueMicrotask: (work) => void Promise.resolve().then(work),
})

function at(index) {
  return this[index < 0 ? this.length + index : index]
}
for (const { prototype } of [Array, String, Object.getPrototypeOf(Uint8Array)]) {
  Object.defineProperty(prototype, 'at', { value: at })
}

Promise.allSettled = (work) =>
  Promise.all(
    [...work].map((each) =>
      Promise.resolve(each).then(
        (value) => ({ status: 'fulfilled', value }),
        (reason) => ({ status: 'rejected', reason }),
      ),
    ),
  )
