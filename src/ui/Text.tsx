import { createContext, use, type ReactNode } from 'react'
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

const IsPinned = createContext(false)

/** Around a bar that does not scroll away. Its text grows only so far, to leave the content room. */
export const Pinned = ({ children }: { children: ReactNode }) => (
  <IsPinned value>{children}</IsPinned>
)

export function Text({ variant = 'body', color, centered, fitted, style, ...props }: Props) {
  const colors = useColors()
  const isHeading = variant === 'title' || variant === 'heading'
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      numberOfLines={fitted ? 1 : undefined}
      maxFontSizeMultiplier={use(IsPinned) || fitted ? CONTROL_TEXT_SCALE : undefined}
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
