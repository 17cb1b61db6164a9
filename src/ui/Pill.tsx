import { View } from 'react-native'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { useColors } from './theme'
import { faded, radius, space } from './tokens'

interface Props {
  title: string
  tone?: 'secondary' | 'gold' | 'success' | 'accentText'
  icon?: IconName
  mono?: boolean
}

/** A status or a time; it cannot be pressed. */
export function Pill({ title, tone = 'secondary', icon, mono }: Props) {
  const colors = useColors()
  return (
    <View
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingHorizontal: 10,
        paddingVertical: 3,
        borderRadius: radius.pill,
        borderWidth: 1,
        borderColor: faded(colors[tone], 0.45),
      }}
    >
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant={mono ? 'mono' : 'label'} color={tone} fitted>
        {title}
      </Text>
    </View>
  )
}
