import type { ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scrolledByKeys } from '@/platform/keys'
import { Halo } from './Halo'
import { Header, type HeaderProps } from './Header'
import { useLayout } from './layout'
import { useColors } from './theme'
import { space } from './tokens'

interface Props extends HeaderProps {
  haloHue?: string
  /** False for a screen that brings its own list; that list then uses `useLayout().column`. */
  scrolls?: boolean
  /** The header spans the screen, not the centred column. */
  wide?: boolean
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode
  children: ReactNode
}

/** A header over a centred column that scrolls, clear of the system's bars and the keyboard. */
export function Screen({ haloHue, scrolls = true, wide, footer, children, ...header }: Props) {
  const insets = useSafeAreaInsets()
  const { column, margin } = useLayout()
  const bottom = space.lg + (header.leave === 'none' ? 0 : insets.bottom)
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: useColors().page }}>
      {haloHue && <Halo hue={haloHue} />}
      <View
        style={{
          flex: 1,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        <View style={wide ? { paddingHorizontal: margin } : column}>
          <Header {...header} />
        </View>
        {scrolls ? (
          <ScrollView
            {...scrolledByKeys}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, { flexGrow: 1, gap: space.md, paddingBottom: bottom }]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer ? (
          <View style={[column, { gap: space.sm, paddingTop: space.sm, paddingBottom: bottom }]}>
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  )
}
