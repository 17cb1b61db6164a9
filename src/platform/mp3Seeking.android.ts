import type { NeedsSeekTable } from './mp3Seeking.types'

// Media3 otherwise lands by the Xing table or the bit rate, and reports the time that was asked for.
export const needsSeekTable: NeedsSeekTable = () => true
