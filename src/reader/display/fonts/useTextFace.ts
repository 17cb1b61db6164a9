import { loadAsync } from 'expo-font'
import { useEffect } from 'react'
import { inBackground } from '@/lib/failure'
import { createStore } from '@/lib/store'
import { useStore } from '@/lib/useStore'
import { files } from '@/platform/files'
import type { OwnFont } from '../prefs'
import { familyOf, type Font } from './chosenFont'
import { FACE_ASSETS } from './faceAssets'

type Slant = 'regular' | 'italic'

const requested = new Set<string>()
const loaded = createStore<readonly string[]>([])

/** A phone's own text takes fewer kinds of font than the page does, so a refusal is no failure. */
async function loadOwn(name: string, { path, isVariable }: OwnFont): Promise<boolean> {
  // Variable fonts have crashed iOS.
  if (isVariable) return false
  const [{ status }] = await Promise.allSettled([
    files.uriOf(path).then((uri) => loadAsync(name, uri)),
  ])
  return status === 'fulfilled'
}

async function load(name: string, font: Font, slant: Slant) {
  if (typeof font === 'string') {
    await loadAsync(name, FACE_ASSETS[font][slant] ?? FACE_ASSETS[font].regular)
  } else if (!(await loadOwn(name, font))) return
  loaded.set([...loaded.get(), name])
}

/** A reading font for the app's own text. Undefined until it has loaded. */
export function useTextFace(font: Font | undefined, slant: Slant = 'regular'): string | undefined {
  const name = font && `${familyOf(font)}-${slant}`
  useEffect(() => {
    if (!font || !name || requested.has(name)) return
    requested.add(name)
    inBackground(load(name, font, slant), 'Could not load the font')
  }, [name, font, slant])
  return useStore(loaded, (names) => names.find((loadedName) => loadedName === name))
}
