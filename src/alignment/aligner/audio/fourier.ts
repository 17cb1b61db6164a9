/** A power of four. */
export const FOURIER_SIZE = 256

const turns = (wave: (angle: number) => number) =>
  Float64Array.from({ length: FOURIER_SIZE }, (_, i) => wave((-2 * Math.PI * i) / FOURIER_SIZE))
const COSINES = turns(Math.cos)
const SINES = turns(Math.sin)

/** Where `transform` leaves each frequency bin: at its index with the base-4 digits reversed. */
export const BIN_PLACES = Uint8Array.from(
  { length: FOURIER_SIZE },
  (_, bin) => ((bin & 3) << 6) | ((bin & 12) << 2) | ((bin & 48) >> 2) | (bin >> 6),
)

/** A radix-4 fast Fourier transform, in place. */
export function transform(real: Float64Array, imaginary: Float64Array): void {
  for (let quarter = FOURIER_SIZE >> 2, stride = 1; quarter > 0; quarter >>= 2, stride <<= 2) {
    for (let offset = 0; offset < quarter; offset++) {
      const turn = offset * stride
      const cos1 = COSINES[turn]
      const sin1 = SINES[turn]
      const cos2 = COSINES[2 * turn]
      const sin2 = SINES[2 * turn]
      const cos3 = COSINES[3 * turn]
      const sin3 = SINES[3 * turn]
      for (let a = offset; a < FOURIER_SIZE; a += 4 * quarter) {
        const b = a + quarter
        const c = b + quarter
        const d = c + quarter
        const evenSumRe = real[a] + real[c]
        const evenSumIm = imaginary[a] + imaginary[c]
        const evenGapRe = real[a] - real[c]
        const evenGapIm = imaginary[a] - imaginary[c]
        const oddSumRe = real[b] + real[d]
        const oddSumIm = imaginary[b] + imaginary[d]
        const oddGapRe = real[b] - real[d]
        const oddGapIm = imaginary[b] - imaginary[d]
        const re1 = evenGapRe + oddGapIm
        const im1 = evenGapIm - oddGapRe
        const re2 = evenSumRe - oddSumRe
        const im2 = evenSumIm - oddSumIm
        const re3 = evenGapRe - oddGapIm
        const im3 = evenGapIm + oddGapRe
        real[a] = evenSumRe + oddSumRe
        imaginary[a] = evenSumIm + oddSumIm
        real[b] = re1 * cos1 - im1 * sin1
        imaginary[b] = re1 * sin1 + im1 * cos1
        real[c] = re2 * cos2 - im2 * sin2
        imaginary[c] = re2 * sin2 + im2 * cos2
        real[d] = re3 * cos3 - im3 * sin3
        imaginary[d] = re3 * sin3 + im3 * cos3
      }
    }
  }
}
