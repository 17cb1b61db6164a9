import * as mel from './melBands'

// Unbundled, each use of an import is a call, which is too slow for the loops below.
const { BAND_COUNT, BAND_DE_EMPHASIS, melBands } = mel

export const CEPSTRUM_SIZE = 13

/** Sound frame by frame: the shape of its spectrum, and how loud it is. */
export interface Frames {
  cepstra: Float32Array
  levelsDb: Float32Array
}

/** Detail this far under a band's mean is hidden, so that clean and noisy recordings look alike. */
const FLOOR_SHARE = 0.003
const SILENT_POWER = 1e-9
/** Hum, rumble and bass lie below this band. */
const FIRST_LEVEL_BAND = 1

const COSINE_BASIS = Float64Array.from({ length: CEPSTRUM_SIZE * BAND_COUNT }, (_, i) =>
  Math.cos((Math.PI * Math.floor(i / BAND_COUNT) * ((i % BAND_COUNT) + 0.5)) / BAND_COUNT),
)

function bandFloors(powers: Float32Array): Float64Array {
  const floors = new Float64Array(BAND_COUNT).fill(SILENT_POWER)
  const share = (FLOOR_SHARE * BAND_COUNT) / powers.length
  for (let row = 0; row < powers.length; row += BAND_COUNT) {
    for (let band = 0; band < BAND_COUNT; band++) floors[band] += powers[row + band] * share
  }
  return floors
}

function levelDb(powers: Float32Array, row: number): number {
  let power = SILENT_POWER
  for (let band = FIRST_LEVEL_BAND; band < BAND_COUNT; band++) {
    power += powers[row + band] * BAND_DE_EMPHASIS[band]
  }
  return (10 / Math.LN10) * Math.log(power)
}

export function analyse(samples: Float32Array): Frames {
  const powers = melBands(samples)
  const floors = bandFloors(powers)
  const frameCount = powers.length / BAND_COUNT
  const cepstra = new Float32Array(frameCount * CEPSTRUM_SIZE)
  const levelsDb = new Float32Array(frameCount)
  const logs = new Float64Array(BAND_COUNT)
  for (let frame = 0; frame < frameCount; frame++) {
    const row = frame * BAND_COUNT
    levelsDb[frame] = levelDb(powers, row)
    for (let band = 0; band < BAND_COUNT; band++) {
      logs[band] = Math.log(powers[row + band] + floors[band])
    }
    for (let order = 0; order < CEPSTRUM_SIZE; order++) {
      let sum = 0
      for (let band = 0; band < BAND_COUNT; band++) {
        sum += logs[band] * COSINE_BASIS[order * BAND_COUNT + band]
      }
      cepstra[frame * CEPSTRUM_SIZE + order] = sum
    }
  }
  return { cepstra, levelsDb }
}
