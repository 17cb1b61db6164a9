import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useLayout } from '@/ui/layout'
import { Screen } from '@/ui/Screen'
import { space } from '@/ui/tokens'
import { DisplayControls } from './controls/DisplayControls'
import { Preview } from './Preview'

/** The reader's controls under a preview, or beside it on a screen that lies on its side. */
export function ReadingSettingsScreen() {
  const { width, height } = useWindowDimensions()
  const { column, margin } = useLayout()
  const isWide = width > height
  return (
    <Screen title="Reader defaults" scrolls={false} wide={isWide}>
      <View
        style={[styles.parts, isWide ? [styles.beside, { paddingHorizontal: margin }] : column]}
      >
        <View style={isWide ? styles.half : styles.above}>
          <Preview />
        </View>
        <DisplayControls />
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  parts: { flex: 1, gap: space.md },
  beside: { flexDirection: 'row', gap: space.xl },
  half: { flex: 1, paddingBottom: space.lg },
  above: { height: '30%' },
})
