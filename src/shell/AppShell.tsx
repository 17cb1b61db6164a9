import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { SplashScreen } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useEffect } from 'react'
import { useColorScheme, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useStore } from '@/lib/useStore'
import { overlay } from '@/platform/overlay'
import { appearance } from '@/settings/appearance'
import { Button } from '@/ui/Button'
import { ConfirmHost } from '@/ui/ConfirmHost'
import { EmptyState } from '@/ui/EmptyState'
import { ColorsContext } from '@/ui/theme'
import { ToastHost } from '@/ui/ToastHost'
import { palettes } from '@/ui/tokens'
import { openOverlays } from '@/ui/useOverlay'
import { Screens } from './Screens'
import { Services } from './Services'
import { startState, startUp } from './startUp'

void SplashScreen.preventAutoHideAsync()

export function AppShell() {
  const state = useStore(startState)
  const { theme } = useStore(appearance)
  const system = useColorScheme()
  const scheme = theme !== 'system' ? theme : system === 'light' ? 'light' : 'dark'

  useEffect(() => void startUp(), [])
  useEffect(() => {
    if (state !== 'starting') void SplashScreen.hideAsync()
  }, [state])

  return (
    <ColorsContext value={palettes[scheme]}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: palettes[scheme].page }}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {state === 'ready' && <Running />}
        {state === 'elsewhere' && (
          <EmptyState
            icon="tab"
            title="Margent is open in another tab"
            detail="Close that tab, and this one takes over."
          />
        )}
        {typeof state === 'object' && (
          <EmptyState title={state.message} detail={state.detail}>
            <Button title="Retry" onPress={startUp} />
          </EmptyState>
        )}
        <ToastHost />
      </GestureHandlerRootView>
    </ColorsContext>
  )
}

function Running() {
  const isCovered = useStore(openOverlays, (count) => count > 0)
  return (
    <>
      <Services />
      <BottomSheetModalProvider>
        {/* A phone would make this view only while it is hidden, and move every screen each time. */}
        <View collapsable={false} style={{ flex: 1 }} {...(isCovered && overlay.coveredProps)}>
          <Screens />
        </View>
      </BottomSheetModalProvider>
      <ConfirmHost />
    </>
  )
}
