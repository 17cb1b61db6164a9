import { Asset } from 'expo-asset'
import { fileBase64 } from '@/platform/fileBase64'
import { files } from '@/platform/files'
import type { PageFont } from '../messages'
import type { BundledFont, OwnFont } from '../prefs'
import { FAMILIES } from './catalogue'
import { familyOf, type Font } from './chosenFont'
import { FACE_ASSETS } from './faceAssets'
import { FACE_DESCRIPTORS, FACE_NAMES } from './faces'

async function assetBase64(module: number): Promise<string> {
  const asset = await Asset.fromModule(module).downloadAsync()
  return fileBase64(asset.localUri ?? asset.uri)
}

const bundledFaces = (font: BundledFont) =>
  Promise.all(
    FACE_NAMES.flatMap((name) => {
      const module = FACE_ASSETS[font][name]
      return module === undefined ? [] : [{ module, ...FACE_DESCRIPTORS[name] }]
    }).map(async ({ module, ...face }) => ({ ...face, base64: await assetBase64(module) })),
  )

/** One file is one face. The page slants it, and thickens it unless it has weights of its own. */
const ownFaces = async ({ path, isVariable }: OwnFont) => [
  {
    weight: isVariable ? '100 900' : '400',
    style: 'normal',
    base64: await fileBase64(await files.uriOf(path)),
  },
]

/** A font with its bytes, for a page that can load no file by itself. */
export async function readPageFont(font: Font): Promise<PageFont> {
  const family = familyOf(font)
  return typeof font === 'string'
    ? { family, fallback: FAMILIES[font].fallback, faces: await bundledFaces(font) }
    : { family, fallback: 'sans-serif', faces: await ownFaces(font) }
}
