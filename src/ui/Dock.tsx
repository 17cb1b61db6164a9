import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from './tokens'

/** Floats its content over the foot of a screen. */
export function Dock({ bottom, children }: { bottom: number; children: ReactNode }) {
  return <View style={[styles.dock, { bottom: bottom + space.sm }]}>{children}</View>
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: space.sm, right: space.sm, pointerEvents: 'box-none' },
})
