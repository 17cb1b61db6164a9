import { useEffect } from 'react'
import { View } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { unattendedFailures } from '@/lib/failure'
import { useStore } from '@/lib/useStore'
import { Button } from './Button'
import { Icon } from './Icon'
import { durationsMs } from './motion'
import { Text } from './Text'
import { themedStyles } from './theme'
import { showToast, shownToast } from './toast'
import { space, TARGET_DP } from './tokens'
import { useAnnouncement } from './useAnnouncement'

/** Below the header's buttons, since every screen keeps its controls at the bottom. */
const TOP_DP = 68

export function ToastHost() {
  const styles = useStyles()
  const toast = useStore(shownToast)
  const { top } = useSafeAreaInsets()

  useEffect(
    () =>
      unattendedFailures.subscribe(({ message, detail }) =>
        showToast({ message, detail, isProblem: true }),
      ),
    [],
  )
  useAnnouncement(toast?.message)

  return (
    <View role="status" style={[styles.dock, { top: top + TOP_DP }]}>
      {toast && (
        <Animated.View
          entering={FadeIn.duration(durationsMs.quick)}
          style={[styles.toast, toast.action && styles.withAction]}
        >
          {toast.isProblem && <Icon name="error-outline" color="accentText" />}
          <View style={styles.words}>
            <Text variant="control">{toast.message}</Text>
            {toast.detail ? (
              <Text variant="detail" numberOfLines={4}>
                {toast.detail}
              </Text>
            ) : null}
          </View>
          {toast.action && (
            <Button
              kind="plain"
              title={toast.action.title}
              onPress={() => {
                shownToast.set(undefined)
                toast.action?.onPress()
              }}
            />
          )}
        </Animated.View>
      )}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  dock: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 20,
    borderRadius: TARGET_DP / 2,
    backgroundColor: colors.raised,
    boxShadow: '0 4px 16px #00000059',
    pointerEvents: 'none',
  },
  withAction: { paddingRight: space.xs, pointerEvents: 'auto' },
  words: { flexShrink: 1, maxWidth: 480, paddingVertical: space.sm },
}))
