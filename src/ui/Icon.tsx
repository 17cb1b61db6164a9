import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import { useColors } from './theme'
import type { ColorRole } from './tokens'

export type IconName = keyof typeof MaterialIcons.glyphMap

interface Props {
  name: IconName
  size?: number
  color?: ColorRole | `#${string}`
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: Props) {
  const colors: Record<string, string | undefined> = useColors()
  return <MaterialIcons name={name} size={size} color={colors[color] ?? color} aria-hidden />
}
