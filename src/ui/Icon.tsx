import { Text } from 'react-native'
import glyphs from './icons.generated'
import { useColors } from './theme'
import type { ColorRole } from './tokens'
import { faces } from './typography'

/** Any Material icon will do: write its name, then run `npm run build:pages`. */
export type IconName = keyof typeof glyphs

interface Props {
  name: IconName
  size?: number
  color?: ColorRole | `#${string}`
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: Props) {
  const colors: Record<string, string | undefined> = useColors()
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={{ fontFamily: faces.icons, fontSize: size, color: colors[color] ?? color }}
    >
      {glyphs[name]}
    </Text>
  )
}
