import { router } from 'expo-router'
import { routes } from '@/lib/routes'
import { Group } from '@/ui/Group'
import { Row } from '@/ui/Row'
import { useIsPro } from './entitlement'
import { TierPill } from './TierPill'

export function ProSettings() {
  return (
    <Group title="Pro">
      <Row
        icon="workspace-premium"
        title="Margent Pro"
        help={useIsPro() ? 'Everything is unlocked.' : 'Buy once, or restore a purchase.'}
        trailing={<TierPill />}
        onPress={() => router.push(routes.paywall)}
      />
    </Group>
  )
}
