import { inBackground } from '@/lib/failure'
import { useStore } from '@/lib/useStore'
import { Group } from '@/ui/Group'
import { Row } from '@/ui/Row'
import { Screen } from '@/ui/Screen'
import { Segments } from '@/ui/Segments'
import { appearance } from './appearance'

const THEMES = [
  { value: 'dark', title: 'Dark' },
  { value: 'light', title: 'Light' },
  { value: 'system', title: 'System' },
] as const

export function SettingsScreen() {
  const { theme } = useStore(appearance)
  return (
    <Screen title="Settings" leave="none">
      <Group title="Appearance">
        <Row icon="palette" title="App theme">
          <Segments
            label="App theme"
            options={THEMES}
            value={theme}
            onChange={(theme) => inBackground(appearance.update({ theme }))}
          />
        </Row>
      </Group>
    </Screen>
  )
}
