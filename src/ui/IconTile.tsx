import { View } from 'react-native'
import { Icon, type IconName } from './Icon'
import { useColors } from './theme'
import { faded, radius } from './tokens'

export function IconTile({ icon, gold }: { icon: IconName; gold?: boolean }) {
  const colors = useColors()
  return (
    <View
      style={{
        width: 38,
        height: 38,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.cover,
        backgroundColor: gold ? faded(colors.gold, 0.14) : colors.tint,
      }}
    >
      <Icon name={icon} color={gold ? 'gold' : 'accentText'} />
    </View>
  )
}
