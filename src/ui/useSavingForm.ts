import { usePreventRemove } from 'expo-router'
import { useState } from 'react'
import { confirm } from './confirm'
import { goBack } from './goBack'
import { haptics } from './haptics'
import { useAction } from './useAction'

/** Asks before the screen is left with something unsaved. Gives a function that leaves unasked. */
export function useUnsavedGuard(unsaved: boolean) {
  const [isLeaving, setIsLeaving] = useState(false)
  const allowLeaving = usePreventRemove(unsaved && !isLeaving, async () => {
    const question = { title: 'Discard your changes?', action: 'Discard', danger: true }
    if (await confirm(question)) leave()
  })
  function leave() {
    setIsLeaving(true)
    allowLeaving()
    goBack()
  }
  return leave
}

/** A screen that saves and then leaves. A failed save keeps the screen and what was typed. */
export function useSavingForm(unsaved: boolean, save: () => Promise<unknown>) {
  const leave = useUnsavedGuard(unsaved)
  const saving = useAction(async () => {
    await save()
    haptics.success()
    leave()
  })
  return { ...saving, leave }
}
