import { StyleSheet, View } from 'react-native'
import { useStore } from '@/lib/useStore'
import { Button } from '@/ui/Button'
import { Chip } from '@/ui/Chip'
import { haptics } from '@/ui/haptics'
import { showToast } from '@/ui/toast'
import { space } from '@/ui/tokens'
import { DEFAULT_PREFS, type ReaderPrefs } from '../prefs'
import { presetInUse, PRESETS } from '../presets'
import { changePrefs, readerPrefs } from '../readerPrefs'

/** Settings that took time to tune are not lost to one tap. */
function changeWithUndo(change: Partial<ReaderPrefs>, message: string) {
  const { ownFont: _file, ...before } = readerPrefs.get()
  changePrefs(change)
  showToast({ message, action: { title: 'Undo', onPress: () => changePrefs(before) } })
}

export function Presets() {
  const inUse = useStore(readerPrefs, presetInUse)
  return (
    <View role="radiogroup" aria-label="Presets" style={styles.presets}>
      {PRESETS.map((preset) => (
        <Chip
          key={preset.name}
          title={preset.name}
          selected={preset === inUse}
          style={styles.preset}
          onPress={() => {
            haptics.tick()
            if (inUse) changePrefs(preset.settings)
            else changeWithUndo(preset.settings, `${preset.name} replaced your settings`)
          }}
        />
      ))}
    </View>
  )
}

export const ResetButton = () => (
  <Button
    kind="plain"
    icon="restart-alt"
    title="Reset to defaults"
    onPress={() => changeWithUndo(DEFAULT_PREFS, 'Display settings reset')}
  />
)

const styles = StyleSheet.create({
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  preset: { flexGrow: 1 },
})
