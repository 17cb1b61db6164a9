import { router } from 'expo-router'
import { routes } from '@/lib/routes'
import { Button } from '@/ui/Button'
import { EmptyState } from '@/ui/EmptyState'
import { Screen } from '@/ui/Screen'

export function LibraryScreen() {
  return (
    <Screen title="Library" leave="none">
      <EmptyState icon="library-music" title="Import your first audiobook">
        <Button title="Import" icon="add" onPress={() => router.push(routes.import)} />
      </EmptyState>
    </Screen>
  )
}
