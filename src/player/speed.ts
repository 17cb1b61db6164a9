import { clamp } from '@/lib/numbers'

export const SPEED = { min: 0.5, max: 3, step: 0.1 }

export const nearestSpeed = (speed: number) =>
  Number.isFinite(speed) ? clamp(Math.round(speed * 10) / 10, SPEED.min, SPEED.max) : 1

export const formatSpeed = (speed: number) => `${speed.toFixed(1)}×`
