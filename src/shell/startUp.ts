import { GeistMono_400Regular } from '@expo-google-fonts/geist-mono/400Regular'
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import { LibreBaskerville_400Regular } from '@expo-google-fonts/libre-baskerville/400Regular'
import { LibreBaskerville_400Regular_Italic } from '@expo-google-fonts/libre-baskerville/400Regular_Italic'
import { loadAsync } from 'expo-font'
import { asFailure, inBackground, type Failure } from '@/lib/failure'
import { createStore } from '@/lib/store'
import { books, finishInterrupted } from '@/library/books'
import { becomeSoleInstance } from '@/platform/soleInstance'
import { database } from '@/storage/database'
import { faces } from '@/ui/typography'

export const startState = createStore<'starting' | 'elsewhere' | 'ready' | Failure>('starting')

const loadFonts = () =>
  loadAsync({
    [faces.icons]: require('@/ui/icons.generated.ttf'),
    [faces.regular]: Inter_400Regular,
    [faces.bold]: Inter_700Bold,
    [faces.mono]: GeistMono_400Regular,
    [faces.serif]: LibreBaskerville_400Regular,
    [faces.serifItalic]: LibreBaskerville_400Regular_Italic,
  })

async function openStorage() {
  await becomeSoleInstance(() => startState.set('elsewhere'))
  await Promise.all([database.open(), books.load()])
  // A removal that fails again must not keep the library shut.
  const clearing = finishInterrupted()
  inBackground(clearing, 'Could not clear up an interrupted change')
  await Promise.allSettled([clearing])
}

/** Reads only what the first screen needs. */
export async function startUp() {
  if (startState.get() === 'ready') return
  try {
    await Promise.all([loadFonts(), openStorage()])
    startState.set('ready')
  } catch (error) {
    startState.set(asFailure(error, 'Margent could not start'))
  }
}
