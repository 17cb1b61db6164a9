import Constants from 'expo-constants'
import { router } from 'expo-router'
import { AccountSettings } from '@/account/AccountSettings'
import { providerSetting } from '@/ai/provider'
import { AlignmentSettings } from '@/alignment/device/AlignmentSettings'
import { inBackground } from '@/lib/failure'
import { formatCount } from '@/lib/format'
import { routes } from '@/lib/routes'
import { useStore } from '@/lib/useStore'
import { PlaybackSettings } from '@/player/PlaybackSettings'
import { ProSettings } from '@/pro/ProSettings'
import { database } from '@/storage/database'
import { Group } from '@/ui/Group'
import { Notice } from '@/ui/Notice'
import { Row } from '@/ui/Row'
import { Screen } from '@/ui/Screen'
import { Segments } from '@/ui/Segments'
import { appearance } from './appearance'
import { LookupSettings } from './LookupSettings'

const THEMES = [
  { value: 'dark', title: 'Dark' },
  { value: 'light', title: 'Light' },
  { value: 'system', title: 'System' },
] as const

export function SettingsScreen() {
  const { theme } = useStore(appearance)
  const provider = useStore(providerSetting)
  const unreadableCount = useStore(database.unreadableCount)
  return (
    <Screen title="Settings" leave="none">
      {unreadableCount > 0 && (
        <Notice
          message={`${formatCount(unreadableCount, 'stored record')} could not be read`}
          detail="Damaged, or written by a newer Margent. They are kept, and the rest works as usual."
        />
      )}
      <PlaybackSettings />
      <Group title="Reading">
        <Row
          icon="text-fields"
          title="Reader defaults"
          help="Font, size, spacing, theme and highlight"
          onPress={() => router.push(routes.readingSettings)}
        />
        <AlignmentSettings />
      </Group>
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
      <Group title="Connections">
        <LookupSettings />
        <Row
          icon="dns"
          title="Audiobookshelf"
          help="Play books from your own server"
          onPress={() => router.push(routes.servers)}
        />
        <Row
          icon="auto-awesome"
          title="AI provider"
          help={provider.enabled ? provider.model : 'Not set up'}
          onPress={() => router.push(routes.aiSettings)}
        />
      </Group>
      <AccountSettings />
      <ProSettings />
      <Group title="About">
        <Row
          icon="gavel"
          title="Licences"
          help={`Margent ${Constants.expoConfig?.version} is free software under the GPL-3.0`}
          onPress={() => router.push(routes.licences)}
        />
      </Group>
    </Screen>
  )
}
