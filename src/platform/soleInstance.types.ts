/** Resolves once this is the only running copy of the app. Calls `onWait` if another runs now. */
export type BecomeSoleInstance = (onWait: () => void) => Promise<void>
