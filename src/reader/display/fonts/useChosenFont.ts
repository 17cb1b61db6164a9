import { useMemo } from 'react'
import { useStore } from '@/lib/useStore'
import { useIsPro } from '@/pro/entitlement'
import { readerPrefs } from '../readerPrefs'
import { chosenFont, type Font } from './chosenFont'

/** The same object for as long as it is the same font, whatever else is changed. */
export function useChosenFont(): Font | undefined {
  const isPro = useIsPro()
  const json = useStore(readerPrefs, (prefs) => JSON.stringify(chosenFont(prefs, isPro) ?? null))
  return useMemo(() => (JSON.parse(json) as Font | null) ?? undefined, [json])
}
