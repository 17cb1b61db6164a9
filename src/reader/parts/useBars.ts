import { useEffect, useState } from 'react'
import { useStore } from '@/lib/useStore'
import type { Reader } from '../createReader'
import { readerPrefs } from '../display/readerPrefs'
import { blankTapped, browsed } from '../messages'
import { useMessage } from './useMessage'

/** In pages the bottom bar covers lines that the narrator is about to reach. */
const HIDE_WHILE_LISTENING_MS = 5000

/** The bars go when the user reads on, and come back with a tap beside the text or a move back. */
export function useBars(reader: Reader, isListening: boolean) {
  const [visible, setVisible] = useState(true)
  const isPaged = useStore(readerPrefs, ({ flow }) => flow === 'pages')
  useMessage(reader, blankTapped, () => setVisible(!visible))
  useMessage(reader, browsed, (how) => {
    if (how !== 'selecting') setVisible(how === 'back' && !isPaged)
  })
  useEffect(() => {
    if (!visible || !isPaged || !isListening) return
    const timer = setTimeout(() => setVisible(false), HIDE_WHILE_LISTENING_MS)
    return () => clearTimeout(timer)
  }, [visible, isPaged, isListening])
  return { visible, show: () => setVisible(true) }
}
