import { Button } from '@/ui/Button'
import { radius } from '@/ui/tokens'
import type { Narration } from './useNarration'

export function BackToNarration({ narration }: { narration: Narration }) {
  if (!narration.isSuspended) return null
  return (
    <Button
      icon="my-location"
      title="Back to narration"
      onPress={narration.resume}
      style={{ borderRadius: radius.pill }}
    />
  )
}
