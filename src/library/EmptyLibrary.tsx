import { router } from 'expo-router'
import { routes } from '@/lib/routes'
import { SampleButton } from '@/sample/SampleButton'
import { Button } from '@/ui/Button'
import { EmptyState } from '@/ui/EmptyState'
import { Screen } from '@/ui/Screen'

export function EmptyLibrary() {
  return (
    <Screen title="Library" leave="none" wide>
      <EmptyState
        icon="library-music"
        title="Import your first audiobook"
        detail="Pick an M4B file or a folder of MP3s. Add its EPUB to read along."
      >
        <Button title="Import" icon="add" onPress={() => router.push(routes.import)} />
        <SampleButton />
      </EmptyState>
    </Screen>
  )
}
