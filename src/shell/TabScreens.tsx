import { Tabs } from 'expo-router/js-tabs'
import { useColors } from '@/ui/theme'
import { guardScreen } from './guardScreen'
import { TabBar, TABS } from './TabBar'
import { TabScene } from './TabScene'

export function TabScreens() {
  return (
    <Tabs
      screenLayout={(scene) => <TabScene>{guardScreen(scene)}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: useColors().page } }}
    >
      {Object.entries(TABS).map(([name, { title }]) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  )
}
