import { createStore } from '@/lib/store'

export interface Question {
  title: string
  detail?: string
  /** The word on the button that goes ahead, such as "Delete". */
  action: string
  danger?: boolean
}

export const openQuestion = createStore<(Question & { answer(yes: boolean): void }) | undefined>(
  undefined,
)

export function confirm(question: Question): Promise<boolean> {
  openQuestion.get()?.answer(false)
  return new Promise((resolve) =>
    openQuestion.set({
      ...question,
      answer(yes) {
        openQuestion.set(undefined)
        resolve(yes)
      },
    }),
  )
}
