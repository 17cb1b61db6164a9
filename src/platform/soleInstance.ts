import type { BecomeSoleInstance } from './soleInstance.types'

// A phone runs one copy of an app.
export const becomeSoleInstance: BecomeSoleInstance = async () => {}
