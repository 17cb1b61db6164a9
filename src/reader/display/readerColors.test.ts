import fc from 'fast-check'
import { contrast, mix, readableOn, toHex } from './color'
import { RANGES } from './prefs'
import { HIGHLIGHTS, readerColors } from './readerColors'

const THEMES = ['light', 'sepia', 'dark'] as const
const HUES = Object.keys(HIGHLIGHTS) as (keyof typeof HIGHLIGHTS)[]
const LOOKS = THEMES.flatMap((theme) => HUES.map((highlightColor) => ({ theme, highlightColor })))

function painted(ground: string, rgba: string): string {
  const [red, green, blue, opacity] = rgba.match(/[\d.]+/g).map(Number)
  return mix(ground, toHex([red, green, blue]), opacity)
}

test('contrast is the ratio that WCAG defines', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21)
  expect(contrast('#ffffff', '#767676')).toBeCloseTo(4.54)
})

test.each(LOOKS)('ink keeps 7:1 on a $highlightColor sentence in $theme', (look) => {
  const { page, ink, spoken } = readerColors({ ...look, dimPercent: 0 }, false)
  expect(contrast(ink, painted(page, spoken))).toBeGreaterThanOrEqual(7)
})

test('at any dimming, all text keeps 4.5:1 on all that it is drawn on', () => {
  for (const look of LOOKS) {
    for (let dimPercent = 0; dimPercent <= RANGES.dimPercent.max; dimPercent++) {
      const colors = readerColors({ ...look, dimPercent }, false)
      const { page, panel, box, ink, secondary, accent, spoken } = colors
      const word = painted(painted(page, spoken), spoken)
      const ratios = [
        ...[page, panel, box, word].map((ground) => contrast(ink, ground)),
        ...[page, panel].map((ground) => contrast(secondary, ground)),
        ...[page, panel, box].map((ground) => contrast(accent, ground)),
      ]
      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5)
    }
  }
})

test('only the system theme follows the system', () => {
  const isDark = (theme: 'system' | 'sepia', systemIsDark: boolean) =>
    readerColors({ theme, dimPercent: 0, highlightColor: 'coral' }, systemIsDark).isDark
  expect([isDark('system', true), isDark('system', false)]).toEqual([true, false])
  expect(isDark('sepia', true)).toBe(false)
})

test('any colour can be made readable on any ground, and a readable one is left alone', () => {
  const channel = fc.integer({ min: 0, max: 255 })
  const color = fc.tuple(channel, channel, channel).map(toHex)
  fc.assert(
    fc.property(color, color, (ink, ground) => {
      const moved = readableOn(ink, ground)
      expect(contrast(moved, ground)).toBeGreaterThanOrEqual(4.5)
      expect(moved === ink).toBe(contrast(ink, ground) >= 4.5)
    }),
    { seed: 4, numRuns: 500 },
  )
})
