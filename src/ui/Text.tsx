import { Text as NativeText, type TextProps } from 'react-native'
import { useColors } from './theme'
import { CONTROL_TEXT_SCALE, type ColorRole } from './tokens'
import { typeStyles, type TypeRole } from './typography'

interface Props extends TextProps {
  variant?: TypeRole
  color?: ColorRole
  centered?: boolean
  /** In a control of fixed height: one line, and limited scaling. */
  fitted?: boolean
}

export function Text({ variant = 'body', color, centered, fitted, style, ...props }: Props) {
  const colors = useColors()
  const isHeading = variant === 'title' || variant === 'heading'
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      {...(fitted && { numberOfLines: 1, maxFontSizeMultiplier: CONTROL_TEXT_SCALE })}
      style={[
        typeStyles[variant],
        { color: colors[color ?? (variant === 'overline' ? 'gold' : 'text')] },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  )
}
