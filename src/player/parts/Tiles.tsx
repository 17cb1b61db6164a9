import { router } from 'expo-router'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { routes } from '@/lib/routes'
import { ActionTile } from '@/ui/ActionTile'
import { space } from '@/ui/tokens'
import type { PlayerState } from '../createPlayer'
import { ChapterSheet } from '../sheets/ChapterSheet'
import { SleepSheet } from '../sheets/SleepSheet'
import { SpeedSheet } from '../sheets/SpeedSheet'
import { formatSpeed } from '../speed'
import { SleepTile } from './SleepTile'

export interface ReadAlongSwitch {
  active: boolean
  onPress(): void
}

export function Tiles({ state, readAlong }: { state: PlayerState; readAlong?: ReadAlongSwitch }) {
  const { book, speed, sleep } = state
  const [sheet, setSheet] = useState<'chapters' | 'speed' | 'sleep'>()
  const close = () => setSheet(undefined)

  return (
    <View style={styles.row}>
      <ActionTile
        icon="format-list-bulleted"
        title="Chapters"
        style={styles.tile}
        onPress={() => setSheet('chapters')}
      />
      <ActionTile
        icon="speed"
        title={formatSpeed(speed)}
        label={`Speed, ${formatSpeed(speed)}`}
        active={speed !== 1}
        style={styles.tile}
        onPress={() => setSheet('speed')}
      />
      <SleepTile sleep={sleep} style={styles.tile} onPress={() => setSheet('sleep')} />
      <ActionTile
        icon="auto-stories"
        title="Read along"
        style={styles.tile}
        onPress={() => router.navigate(routes.reader(book.id, { follow: true }))}
        {...readAlong}
      />
      <ChapterSheet state={state} open={sheet === 'chapters'} onClose={close} />
      <SpeedSheet open={sheet === 'speed'} onClose={close} />
      <SleepSheet sleep={sleep} open={sheet === 'sleep'} onClose={close} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  tile: { flex: 1 },
})
