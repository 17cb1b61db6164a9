import { useStore } from '@/lib/useStore'
import { player } from '../player'

/** The position in ms, changing once for each second of the book. Use it in leaves only. */
export const useSeconds = () => useStore(player.position, (ms) => Math.floor(ms / 1000) * 1000)
