import type { AudioHealth } from '../audio/bookAudio'
import type { Ending } from '../protocol'

/** The aligner hears damaged audio as silence, and would blame the EPUB for it. */
export function explainEnding(
  ending: Ending,
  { decodedMs, damagedMs, cause }: AudioHealth,
): Ending {
  if (ending.outcome === 'aligned') return { outcome: 'aligned', cause }
  const mostlyDamaged = ending.outcome === 'notMatching' && damagedMs > decodedMs
  return mostlyDamaged ? { outcome: 'undecodable', cause } : ending
}
