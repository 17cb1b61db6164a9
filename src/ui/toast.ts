import { createStore } from '@/lib/store'

export interface Toast {
  message: string
  detail?: string
  isProblem?: boolean
  action?: { title: string; onPress(): void }
}

const BRIEF_MS = 1900
const WITH_ACTION_MS = 4000
const PROBLEM_MS = 8000

export const shownToast = createStore<Toast | undefined>(undefined)
let timer: ReturnType<typeof setTimeout> | undefined

export function showToast(toast: Toast) {
  clearTimeout(timer)
  shownToast.set(toast)
  const lifeMs = toast.isProblem ? PROBLEM_MS : toast.action ? WITH_ACTION_MS : BRIEF_MS
  timer = setTimeout(() => shownToast.set(undefined), lifeMs)
}
