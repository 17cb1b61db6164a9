import { SAMPLE_RATE_HZ } from '../types'
import * as fourier from './fourier'

// Unbundled, each use of an import is a call, which is too slow for the loops below.
const { BIN_PLACES, FOURIER_SIZE, transform } = fourier

export const FRAME_MS = 20
export const BAND_COUNT = 22

const HOP_SAMPLES = (SAMPLE_RATE_HZ * FRAME_MS) / 1000
const WINDOW_SAMPLES = 200
const LOWEST_HZ = 90
const HIGHEST_HZ = 3800

const HAMMING = Float64Array.from(
  { length: WINDOW_SAMPLES },
  (_, i) => 0.54 - 0.46 * Math.cos((2 * Math.PI * i) / (WINDOW_SAMPLES - 1)),
)
const PRE_EMPHASIS = 0.97

const mel = (hz: number) => Math.log(1 + hz / 700)
const BIN_HZ = SAMPLE_RATE_HZ / FOURIER_SIZE
const FIRST_BIN = Math.ceil(LOWEST_HZ / BIN_HZ)
const END_BIN = Math.ceil(HIGHEST_HZ / BIN_HZ)

/** A bin at position 3.25 gives a quarter of its power to band 3 and the rest to band 2. */
const BIN_POSITIONS = Float64Array.from(
  { length: END_BIN },
  (_, bin) =>
    ((BAND_COUNT + 1) * (mel(bin * BIN_HZ) - mel(LOWEST_HZ))) / (mel(HIGHEST_HZ) - mel(LOWEST_HZ)),
)

const real = new Float64Array(FOURIER_SIZE)
const imaginary = new Float64Array(FOURIER_SIZE)
/** Both have a spare band at each end, so that no bin needs a test. */
const firstBands = new Float64Array(BAND_COUNT + 2)
const secondBands = new Float64Array(BAND_COUNT + 2)

function cutFrame(samples: Float32Array, frame: number, into: Float64Array): void {
  const start = frame * HOP_SAMPLES
  const length = Math.max(0, Math.min(WINDOW_SAMPLES, samples.length - start))
  let previous = length > 0 ? samples[start] : 0
  for (let i = 0; i < length; i++) {
    const sample = samples[start + i]
    into[i] = (sample - PRE_EMPHASIS * previous) * HAMMING[i]
    previous = sample
  }
  for (let i = length; i < FOURIER_SIZE; i++) into[i] = 0
}

/** One transform serves two frames: their spectra are its even and its odd part. */
function splitSpectra(): void {
  for (let band = 0; band < BAND_COUNT + 2; band++) firstBands[band] = secondBands[band] = 0
  for (let bin = FIRST_BIN; bin < END_BIN; bin++) {
    const place = BIN_PLACES[bin]
    const mirror = BIN_PLACES[FOURIER_SIZE - bin]
    const evenRe = real[place] + real[mirror]
    const evenIm = imaginary[place] - imaginary[mirror]
    const oddRe = real[place] - real[mirror]
    const oddIm = imaginary[place] + imaginary[mirror]
    const first = evenRe * evenRe + evenIm * evenIm
    const second = oddRe * oddRe + oddIm * oddIm
    const band = BIN_POSITIONS[bin] | 0
    const upperShare = BIN_POSITIONS[bin] - band
    firstBands[band] += first * (1 - upperShare)
    firstBands[band + 1] += first * upperShare
    secondBands[band] += second * (1 - upperShare)
    secondBands[band + 1] += second * upperShare
  }
}

/** The power in each mel band of each whole frame, frame by frame. */
export function melBands(samples: Float32Array): Float32Array {
  const frameCount = Math.floor(samples.length / HOP_SAMPLES)
  const powers = new Float32Array((frameCount + 1) * BAND_COUNT)
  for (let frame = 0; frame < frameCount; frame += 2) {
    cutFrame(samples, frame, real)
    cutFrame(samples, frame + 1, imaginary)
    transform(real, imaginary)
    splitSpectra()
    for (let band = 0; band < BAND_COUNT; band++) {
      powers[frame * BAND_COUNT + band] = firstBands[band + 1]
      powers[(frame + 1) * BAND_COUNT + band] = secondBands[band + 1]
    }
  }
  return powers.subarray(0, frameCount * BAND_COUNT)
}

/** What each band's power is multiplied by to undo the pre-emphasis. */
export const BAND_DE_EMPHASIS = Float64Array.from({ length: BAND_COUNT }, (_, band) => {
  const centreBin = BIN_POSITIONS.findIndex((position) => position >= band + 1)
  const angle = (2 * Math.PI * centreBin) / FOURIER_SIZE
  return 1 / (1 + PRE_EMPHASIS ** 2 - 2 * PRE_EMPHASIS * Math.cos(angle))
})
