export const springs = {
  press: { damping: 13, stiffness: 380, mass: 0.5 },
  dock: { damping: 27, stiffness: 340, mass: 0.9 },
} as const

export const durationsMs = {
  quick: 120,
  fade: 180,
  slow: 220,
  tab: 200,
  push: 240,
  bar: 400,
  shimmer: 1600,
  breath: 2600,
} as const
