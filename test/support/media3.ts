/** Reads a file's first ID3v2.3 tag by the specification, and throws if its frames do not fill it. */
export function readFirstTag(file: Buffer) {
  if (file.toString('latin1', 0, 6) !== 'ID3\x03\0\0') throw new Error('No plain ID3v2.3 tag')
  if (file.readUInt32BE(6) & 0x80808080) throw new Error('The size is not synchsafe')
  const end = 10 + file.subarray(6, 10).reduce((size, byte) => size * 128 + byte, 0)
  const frames: Record<string, Buffer> = {}
  let at = 10
  while (at < end) {
    const next = at + 10 + file.readUInt32BE(at + 4)
    if (next > end || file.readUInt16BE(at + 8) !== 0) throw new Error('A bad frame')
    frames[file.toString('latin1', at, at + 4)] = file.subarray(at + 10, next)
    at = next
  }
  return { frames, end }
}

/** The references of an MLLT frame, read bit by bit, counted from the first frame of audio. */
export function decodeMllt(body: Buffer, audioAt: number) {
  let bit = 0
  function take(count: number) {
    let value = 0
    for (const end = bit + count; bit < end; bit++) {
      value = value * 2 + ((body[bit >> 3] >> (7 - (bit & 7))) & 1)
    }
    return value
  }
  const [framesBetween, bytesBetween, msBetween, byteBits, msBits] = [16, 24, 24, 8, 8].map(take)
  const [offsets, timesMs] = [[audioAt], [0]]
  while (bit + byteBits + msBits <= body.length * 8) {
    offsets.push(offsets[offsets.length - 1] + bytesBetween + take(byteBits))
    timesMs.push(timesMs[timesMs.length - 1] + msBetween + take(msBits))
  }
  return { framesBetween, offsets, timesMs }
}

/** The index of the last value that is at most `wanted`, or 0. */
function floorIndex(values: number[], wanted: number) {
  let [low, high] = [0, values.length]
  while (high - low > 1) {
    const middle = (low + high) >> 1
    if (values[middle] <= wanted) low = middle
    else high = middle
  }
  return low
}

function along(from: number[], to: number[], value: number) {
  const index = floorIndex(from, value)
  if (index === from.length - 1) return to[index]
  const share = (value - from[index]) / (from[index + 1] - from[index])
  return to[index] + Math.floor(share * (to[index + 1] - to[index]))
}

/**
 * A model of a seek in Media3 1.9.1: it goes to the table's byte for the time, on to the next
 * frame, and gives that frame the table's time for its byte. Returns how far that is from the truth.
 */
export function seekErrorMs(
  table: { offsets: number[]; timesMs: number[] },
  frames: { offsets: number[]; frameMs: number },
  targetMs: number,
) {
  const byte = along(table.timesMs, table.offsets, targetMs)
  const landed = floorIndex(frames.offsets, byte - 1) + (byte > frames.offsets[0] ? 1 : 0)
  return landed * frames.frameMs - along(table.offsets, table.timesMs, frames.offsets[landed])
}
