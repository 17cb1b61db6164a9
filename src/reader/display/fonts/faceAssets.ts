import type { BundledFont } from '../prefs'
import type { FaceName } from './faces'

/** Files are named one by one, since a package's index would bundle all of its weights. */
export const FACE_ASSETS: Record<BundledFont, { regular: number } & { [F in FaceName]?: number }> =
  {
    libreBaskerville: {
      regular: require('@expo-google-fonts/libre-baskerville/400Regular/LibreBaskerville_400Regular.ttf'),
      italic: require('@expo-google-fonts/libre-baskerville/400Regular_Italic/LibreBaskerville_400Regular_Italic.ttf'),
      bold: require('@expo-google-fonts/libre-baskerville/700Bold/LibreBaskerville_700Bold.ttf'),
      boldItalic: require('@expo-google-fonts/libre-baskerville/700Bold_Italic/LibreBaskerville_700Bold_Italic.ttf'),
    },
    inter: {
      regular: require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
      italic: require('@expo-google-fonts/inter/400Regular_Italic/Inter_400Regular_Italic.ttf'),
      bold: require('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
      boldItalic: require('@expo-google-fonts/inter/700Bold_Italic/Inter_700Bold_Italic.ttf'),
    },
    atkinson: {
      regular: require('@expo-google-fonts/atkinson-hyperlegible/400Regular/AtkinsonHyperlegible_400Regular.ttf'),
      italic: require('@expo-google-fonts/atkinson-hyperlegible/400Regular_Italic/AtkinsonHyperlegible_400Regular_Italic.ttf'),
      bold: require('@expo-google-fonts/atkinson-hyperlegible/700Bold/AtkinsonHyperlegible_700Bold.ttf'),
      boldItalic: require('@expo-google-fonts/atkinson-hyperlegible/700Bold_Italic/AtkinsonHyperlegible_700Bold_Italic.ttf'),
    },
    lexend: {
      regular: require('@expo-google-fonts/lexend/400Regular/Lexend_400Regular.ttf'),
      bold: require('@expo-google-fonts/lexend/700Bold/Lexend_700Bold.ttf'),
    },
    openDyslexic: {
      regular: require('./OpenDyslexic-400-normal.generated.otf'),
      italic: require('./OpenDyslexic-400-italic.generated.otf'),
      bold: require('./OpenDyslexic-700-normal.generated.otf'),
      boldItalic: require('./OpenDyslexic-700-italic.generated.otf'),
    },
    literata: {
      regular: require('@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf'),
      italic: require('@expo-google-fonts/literata/400Regular_Italic/Literata_400Regular_Italic.ttf'),
      bold: require('@expo-google-fonts/literata/700Bold/Literata_700Bold.ttf'),
      boldItalic: require('@expo-google-fonts/literata/700Bold_Italic/Literata_700Bold_Italic.ttf'),
    },
    sourceSerif: {
      regular: require('@expo-google-fonts/source-serif-4/400Regular/SourceSerif4_400Regular.ttf'),
      italic: require('@expo-google-fonts/source-serif-4/400Regular_Italic/SourceSerif4_400Regular_Italic.ttf'),
      bold: require('@expo-google-fonts/source-serif-4/700Bold/SourceSerif4_700Bold.ttf'),
      boldItalic: require('@expo-google-fonts/source-serif-4/700Bold_Italic/SourceSerif4_700Bold_Italic.ttf'),
    },
    lora: {
      regular: require('@expo-google-fonts/lora/400Regular/Lora_400Regular.ttf'),
      italic: require('@expo-google-fonts/lora/400Regular_Italic/Lora_400Regular_Italic.ttf'),
      bold: require('@expo-google-fonts/lora/700Bold/Lora_700Bold.ttf'),
      boldItalic: require('@expo-google-fonts/lora/700Bold_Italic/Lora_700Bold_Italic.ttf'),
    },
  }
