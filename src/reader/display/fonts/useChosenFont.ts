import { useStore } from '@/lib/useStore'
import { useIsPro } from '@/pro/entitlement'
import { readerPrefs } from '../readerPrefs'
import { chosenFont, type Font } from './chosenFont'

export function useChosenFont(): Font | undefined {
  const isPro = useIsPro()
  return useStore(readerPrefs, (prefs) => chosenFont(prefs, isPro))
}
