import { useId, type ReactNode } from 'react'
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { isSecondTap } from '@/platform/doubleTap'
import { onKeys } from '@/platform/keys'

export interface TouchProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says; leave it out only when the text inside says the same. */
  label?: string
  onPress?: () => void
  /** Shrinks when pressed, as buttons do and rows do not. */
  shrinks?: boolean
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

let lastPressedId = ''

/** Anything that can be pressed. Its role is button unless another is given. */
export function Touch({ label, role = 'button', shrinks, style, ...props }: TouchProps) {
  const reducedMotion = useReducedMotion()
  const id = useId()
  const { disabled, onPress } = props
  return (
    <Pressable
      role={role}
      aria-label={label}
      // A browser gives Space only to buttons.
      {...(role !== 'button' && !disabled && onKeys({ ' ': onPress }))}
      style={({ pressed }) => [
        style,
        disabled && { opacity: 0.4 },
        pressed && { opacity: 0.6 },
        pressed && shrinks && !reducedMotion && { transform: [{ scale: 0.96 }] },
      ]}
      {...props}
      onPress={(press) => {
        // The first of two taps has put this control under the finger.
        if (isSecondTap(press) && id !== lastPressedId) return
        lastPressedId = id
        onPress?.()
      }}
    />
  )
}
