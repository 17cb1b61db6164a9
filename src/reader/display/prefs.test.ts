import * as v from 'valibot'
import { needsPro } from './fonts/catalogue'
import { chosenFont } from './fonts/chosenFont'
import { BUNDLED_FONTS, DEFAULT_PREFS, PrefsSchema, type ReaderPrefs } from './prefs'
import { presetInUse, PRESETS } from './presets'

const prefs = (change: Partial<ReaderPrefs>) => v.parse(PrefsSchema, change)

test('a value outside its range is brought inside', () => {
  expect(prefs({ sizePt: 99, lineSpacing: 0.2 })).toMatchObject({ sizePt: 32, lineSpacing: 1 })
})

test('only three bundled fonts and a file of your own need Pro, and no preset does', () => {
  const locked = [...BUNDLED_FONTS, 'publisher' as const, 'own' as const].filter(needsPro)
  expect(locked).toEqual(['literata', 'sourceSerif', 'lora', 'own'])
  expect(PRESETS.filter(({ settings }) => needsPro(settings.font))).toEqual([])
})

test('a font that is not on offer gives the default', () => {
  expect(chosenFont(prefs({ font: 'lora' }), true)).toBe('lora')
  expect(chosenFont(prefs({ font: 'lora' }), false)).toBe(DEFAULT_PREFS.font)
  expect(chosenFont(prefs({ font: 'own' }), true)).toBe(DEFAULT_PREFS.font)
})

test('a preset is in use whatever the theme, and until its type is changed', () => {
  for (const preset of PRESETS) {
    expect(presetInUse(prefs({ ...preset.settings, theme: 'dark' }))).toBe(preset)
    expect(presetInUse(prefs({ ...preset.settings, sizePt: 13 }))).toBeUndefined()
  }
})
