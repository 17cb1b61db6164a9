import { router } from 'expo-router'
import { useEffect, useState } from 'react'
import { inBackground } from '@/lib/failure'
import { routes } from '@/lib/routes'
import { useStore } from '@/lib/useStore'
import { picking } from '@/platform/picking'
import { haptics } from '@/ui/haptics'
import { createImportSession } from '../importSession'
import { CheckStep } from './CheckStep'
import { ChooseStep } from './ChooseStep'
import { CopyStep } from './CopyStep'

export function ImportScreen() {
  const [session] = useState(() => createImportSession(picking))
  const state = useStore(session.state)
  const importedId = state.step === 'done' ? state.book.id : undefined

  useEffect(() => () => inBackground(session.reset()), [session])
  useEffect(() => {
    if (!importedId) return
    haptics.success()
    router.replace(routes.book(importedId))
  }, [importedId])

  if (state.step === 'checking') return <CheckStep session={session} {...state} />
  if (state.step === 'copying') return <CopyStep session={session} {...state} />
  if (state.step === 'done') return null
  const reading = state.step === 'reading' ? state : undefined
  return <ChooseStep session={session} reading={reading} failure={state.failure} />
}
