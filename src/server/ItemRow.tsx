import { formatLength } from '@/lib/format'
import { Cover, hueOf } from '@/ui/Cover'
import { Group } from '@/ui/Group'
import { Row } from '@/ui/Row'
import { coverAddress } from './api'
import type { Item } from './replies'

interface Props {
  item: Item
  baseUrl: string
  greyed: boolean
  onPress(): void
}

export function ItemRow({ item: { id, media }, baseUrl, greyed, onPress }: Props) {
  const { title, authorName } = media.metadata
  const length = media.duration > 0 ? formatLength(media.duration * 1000) : 'No audio'
  const source = media.coverPath ? { uri: coverAddress(baseUrl, id) } : undefined
  return (
    <Group>
      <Row
        title={title}
        help={[authorName, length].filter(Boolean).join(' · ')}
        leading={<Cover title={title} hue={hueOf(id)} size={46} source={source} />}
        disabled={greyed || media.duration === 0}
        onPress={onPress}
      />
    </Group>
  )
}
