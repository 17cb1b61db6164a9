import type { AudioHealth } from '../audio/bookAudio'
import type { Ending } from '../protocol'

/** More than a damaged opening credit, and little enough to be tried in a moment. */
const GIVE_UP_AFTER_MS = 30 * 60_000

export const isHopeless = ({ decodedMs, damagedMs }: AudioHealth) =>
  decodedMs === 0 && damagedMs >= GIVE_UP_AFTER_MS

/** The aligner hears damaged audio as silence, and would blame the EPUB for it. */
export function explainEnding(
  ending: Ending,
  { decodedMs, damagedMs, cause }: AudioHealth,
): Ending {
  if (ending.outcome === 'aligned') return { outcome: 'aligned', cause }
  const mostlyDamaged = ending.outcome === 'notMatching' && damagedMs > decodedMs
  return mostlyDamaged ? { outcome: 'undecodable', cause } : ending
}
