import type { BottomTabBarProps } from 'expo-router/js-tabs'
import { View } from 'react-native'
import { MiniPlayer } from '@/player/MiniPlayer'
import { Dock } from '@/ui/Dock'
import { Icon, type IconName } from '@/ui/Icon'
import { Text } from '@/ui/Text'
import { themedStyles } from '@/ui/theme'
import { COLUMN_DP, radius } from '@/ui/tokens'
import { Touch } from '@/ui/Touch'

export const TABS: Record<string, { title: string; icon: IconName }> = {
  index: { title: 'Library', icon: 'auto-stories' },
  notes: { title: 'Notes', icon: 'edit-note' },
  flashcards: { title: 'Flashcards', icon: 'style' },
  settings: { title: 'Settings', icon: 'settings' },
}

const HEIGHT_DP = 60

export function TabBar({ state, navigateToTab, insets }: BottomTabBarProps) {
  const styles = useStyles()
  return (
    <>
      {state.routes[state.index].name !== 'settings' && (
        <Dock bottom={HEIGHT_DP + insets.bottom}>
          <MiniPlayer />
        </Dock>
      )}
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map(({ key, name }, index) => {
            const { title, icon } = TABS[name]
            const active = index === state.index
            const color = active ? 'accentText' : 'secondary'
            return (
              <Touch
                key={key}
                role="tab"
                aria-selected={active}
                style={styles.tab}
                onPress={() => navigateToTab(key)}
              >
                <View style={[styles.icon, active && styles.activeIcon]}>
                  <Icon name={icon} color={color} />
                </View>
                <Text variant="label" color={color} fitted style={styles.title}>
                  {title}
                </Text>
              </Touch>
            )
          })}
        </View>
      </View>
    </>
  )
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.bar },
  tabs: { width: '100%', maxWidth: COLUMN_DP, alignSelf: 'center', flexDirection: 'row' },
  tab: { flex: 1, height: HEIGHT_DP, alignItems: 'center', justifyContent: 'center', gap: 2 },
  icon: {
    width: 60,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  activeIcon: { backgroundColor: colors.selection },
  title: { fontSize: 10 },
}))
