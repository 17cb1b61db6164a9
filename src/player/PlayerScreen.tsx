import { router, useFocusEffect } from 'expo-router'
import { routes } from '@/lib/routes'
import { useStore } from '@/lib/useStore'
import { watchShortcuts } from '@/platform/shortcuts'
import { Button } from '@/ui/Button'
import { EmptyState } from '@/ui/EmptyState'
import { goBack } from '@/ui/goBack'
import { IconButton } from '@/ui/IconButton'
import { Screen } from '@/ui/Screen'
import { player } from './player'
import { PlayerPanel } from './PlayerPanel'

const watchKeys = () =>
  watchShortcuts({
    ' ': player.toggle,
    ArrowLeft: () => player.skip(-1),
    ArrowRight: () => player.skip(1),
  })

export function PlayerScreen() {
  const hasBook = useStore(player.state, (state) => state !== undefined)
  const isOpening = useStore(player.isOpening)
  useFocusEffect(watchKeys)

  if (hasBook) {
    const close = <IconButton icon="expand-more" size={26} label="Close player" onPress={goBack} />
    return <PlayerPanel leading={close} />
  }
  return (
    <Screen leave="close">
      {!isOpening && (
        <EmptyState icon="headphones" title="Nothing is playing" detail="Choose a book to hear.">
          <Button title="Open the library" onPress={() => router.dismissTo(routes.library)} />
        </EmptyState>
      )}
    </Screen>
  )
}
