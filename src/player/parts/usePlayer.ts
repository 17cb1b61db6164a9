import { useStore } from '@/lib/useStore'
import type { PlayerState } from '../createPlayer'
import { player } from '../player'

/** One field of the state. Rendering competes with the engine's start, so a part takes only its own. */
export const usePlayer = <Field extends keyof PlayerState>(field: Field) =>
  useStore(player.state, (state) => state?.[field])

export const useSpeed = () => usePlayer('speed') ?? 1

/** The position in ms, changing once for each second of the book. Use it in leaves only. */
export const useSeconds = () => useStore(player.position, (ms) => Math.floor(ms / 1000) * 1000)
