import {
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet'
import { useIsFocused } from 'expo-router'
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { overlay } from '@/platform/overlay'
import { CrashGuard } from './CrashGuard'
import { IconButton } from './IconButton'
import { durationsMs } from './motion'
import { Pinned, Text } from './Text'
import { themedStyles } from './theme'
import { COLUMN_DP, radius, space } from './tokens'
import { useKeyboardHeight } from './useKeyboardHeight'
import { useOverlay } from './useOverlay'

const { takeFocus } = overlay

interface Props {
  open: boolean
  onClose(): void
  title: string
  overline?: string
  /** A fixed share of the screen's height, for a SheetList. With the keyboard open it takes all. */
  height?: number
  /** Without `height` the sheet fits its content, and scrolls past this share of the screen. */
  maxHeight?: number
  scrim?: boolean
  children: ReactNode
}

/** Shown while `open` and while its screen is in front. Its content sits outside the screen's contexts. */
export function Sheet({ open, ...props }: Props) {
  const wanted = useIsFocused() && open
  const [mounted, setMounted] = useState(wanted)
  const [timesGone, setTimesGone] = useState(0)
  if (wanted && !mounted) setMounted(true)

  // A sheet that is wanted again on its way out comes back as a new one.
  function onGone() {
    setMounted(false)
    setTimesGone((times) => times + 1)
  }
  return mounted && <Presented key={timesGone} {...props} open={wanted} onGone={onGone} />
}

function Presented(props: Props & { onGone(): void }) {
  const { open, onClose, onGone, title, height, maxHeight = 0.85, scrim = true } = props
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const window = useWindowDimensions()
  const isTyping = useKeyboardHeight() > 0
  const modal = useRef<BottomSheetModal>(null)

  // The library may call an `onDismiss` from an earlier render, in which `open` was still true.
  const sentAway = useRef(false)

  useEffect(() => {
    if (sentAway.current) return
    sentAway.current = !open
    if (open) modal.current?.present()
    else modal.current?.dismiss()
  }, [open])

  const content = (
    <View
      ref={takeFocus}
      role="dialog"
      aria-modal
      aria-label={title}
      style={[
        styles.content,
        height ? styles.filling : { paddingBottom: insets.bottom + space.xl },
      ]}
    >
      <Pinned>
        <Heading {...props} />
      </Pinned>
      <CrashGuard Frame={View}>{props.children}</CrashGuard>
    </View>
  )

  return (
    <>
      {open && <Covering onDismiss={onClose} />}
      <BottomSheetModal
        ref={modal}
        stackBehavior="push"
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={insets.top}
        enableDynamicSizing={!height}
        enableContentPanningGesture={false}
        // Over-drag adds room below the sheet, into which a browser scrolls when a field takes focus.
        enableOverDrag={false}
        overDragResistanceFactor={0}
        snapPoints={height ? [isTyping ? '100%' : window.height * height] : undefined}
        maxDynamicContentSize={window.height * maxHeight}
        animationConfigs={{ duration: durationsMs.push }}
        style={{ marginHorizontal: Math.max(0, (window.width - COLUMN_DP) / 2) }}
        backdropComponent={scrim ? DimBackdrop : ClearBackdrop}
        backgroundComponent={Background}
        handleComponent={Grip}
        onDismiss={() => {
          if (!sentAway.current) onClose()
          onGone()
        }}
      >
        {height ? (
          content
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {content}
          </BottomSheetScrollView>
        )}
      </BottomSheetModal>
    </>
  )
}

function Covering({ onDismiss }: { onDismiss(): void }) {
  useOverlay(onDismiss)
  return null
}

function Heading({ title, overline, onClose }: Props) {
  const styles = useStyles()
  return (
    <View style={styles.heading}>
      <View style={styles.filling}>
        {overline ? (
          <Text variant="overline" numberOfLines={1}>
            {overline}
          </Text>
        ) : null}
        <Text variant="heading" numberOfLines={3}>
          {title}
        </Text>
      </View>
      <IconButton bare icon="close" color="secondary" label="Close" onPress={onClose} />
    </View>
  )
}

function Backdrop({ dims = false }) {
  const styles = useStyles()
  const { close } = useBottomSheet()
  return (
    <Animated.View entering={FadeIn.duration(durationsMs.fade)} style={StyleSheet.absoluteFill}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => close()}
        style={[styles.filling, dims && styles.scrim]}
      />
    </Animated.View>
  )
}

const DimBackdrop = () => <Backdrop dims />
const ClearBackdrop = () => <Backdrop />

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />
}

function Grip() {
  return <View style={useStyles().grip} />
}

const useStyles = themedStyles((colors) => ({
  content: { gap: space.md, paddingHorizontal: space.lg },
  filling: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  scrim: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
    boxShadow: `0 -4px 24px ${colors.shadow}`,
    pointerEvents: 'none',
  },
  grip: {
    width: 42,
    height: 4,
    marginVertical: space.md,
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.hint,
    opacity: 0.5,
  },
}))
