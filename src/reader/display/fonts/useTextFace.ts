import { loadAsync } from 'expo-font'
import { useEffect } from 'react'
import { inBackground } from '@/lib/failure'
import { createStore } from '@/lib/store'
import { useStore } from '@/lib/useStore'
import { files } from '@/platform/files'
import { familyOf, type Font } from './chosenFont'
import { FACE_ASSETS } from './faceAssets'

type Slant = 'regular' | 'italic'

const requested = new Set<string>()
const loaded = createStore<readonly string[]>([])

async function load(name: string, font: Font, slant: Slant) {
  const source =
    typeof font === 'string'
      ? (FACE_ASSETS[font][slant] ?? FACE_ASSETS[font].regular)
      : await files.uriOf(font.path)
  await loadAsync(name, source)
  loaded.set([...loaded.get(), name])
}

/** A reading font for the app's own text. Undefined until it has loaded. */
export function useTextFace(font: Font, slant: Slant = 'regular'): string | undefined {
  const name = `${familyOf(font)}-${slant}`
  useEffect(() => {
    if (requested.has(name)) return
    requested.add(name)
    inBackground(load(name, font, slant), 'Could not load the font')
  }, [name, font, slant])
  return useStore(loaded, (names) => (names.includes(name) ? name : undefined))
}
