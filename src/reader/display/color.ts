/** Red, green and blue from 0 to 255. */
export type Rgb = readonly [number, number, number]

/** WCAG AA for body text. */
const READABLE_CONTRAST = 4.5

const fromHex = (hex: string): Rgb => {
  const value = parseInt(hex.slice(1), 16)
  return [value >> 16, (value >> 8) & 255, value & 255]
}

export const toHex = (color: Rgb) =>
  `#${color.map((channel) => Math.round(channel).toString(16).padStart(2, '0')).join('')}`

/** The colour that `over` gives when painted on `ground` with that opacity. */
export function mix(ground: string, over: string, opacity: number): string {
  const [below, above] = [fromHex(ground), fromHex(over)]
  const channel = (index: number) => below[index] + (above[index] - below[index]) * opacity
  return toHex([channel(0), channel(1), channel(2)])
}

export const withOpacity = (hex: string, opacity: number) =>
  `rgba(${fromHex(hex).join(', ')}, ${opacity})`

function luminance(hex: string): number {
  const [red, green, blue] = fromHex(hex).map((channel) => {
    const share = channel / 255
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

export function contrast(one: string, other: string): number {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05)
  return Math.max(ratio, 1 / ratio)
}

/** `color`, moved towards black or white only as far as it must be to read on every ground. */
export function readableOn(color: string, ...grounds: string[]): string {
  const worst = (ink: string) => Math.min(...grounds.map((ground) => contrast(ink, ground)))
  const extreme = worst('#000000') > worst('#ffffff') ? '#000000' : '#ffffff'
  for (let percent = 0; percent < 100; percent += 4) {
    const moved = mix(color, extreme, percent / 100)
    if (worst(moved) >= READABLE_CONTRAST) return moved
  }
  return extreme
}
