import { router, useNavigation } from 'expo-router'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { companions } from '@/companion/companions'
import { pickAndAttach } from '@/companion/pickAndAttach'
import { inBackground } from '@/lib/failure'
import { routes } from '@/lib/routes'
import { noteThisMoment } from '@/notes/capture'
import { useRecord } from '@/storage/useCollection'
import { ActionTile } from '@/ui/ActionTile'
import { showToast } from '@/ui/toast'
import { space } from '@/ui/tokens'
import type { LoadedBook } from '../createPlayer'
import { player } from '../player'
import { ChapterSheet } from '../sheets/ChapterSheet'
import { SleepSheet } from '../sheets/SleepSheet'
import { SpeedSheet } from '../sheets/SpeedSheet'
import { formatSpeed } from '../speed'
import { SleepTile } from './SleepTile'
import { usePlayer, useSpeed } from './usePlayer'

export interface ReadAlongSwitch {
  active: boolean
  onPress(): void
}

export function Tiles({ book, chapters, readAlong }: LoadedBook & { readAlong?: ReadAlongSwitch }) {
  const screen = useNavigation()
  const speed = useSpeed()
  const sleep = usePlayer('sleep')
  const [sheet, setSheet] = useState<'chapters' | 'speed' | 'sleep'>()
  const close = () => setSheet(undefined)
  const hasText = useRecord(companions, book.id) !== undefined

  const follow = () => router.navigate(routes.reader(book.id, { follow: true }))
  const attach = () =>
    inBackground(pickAndAttach(book.id).then((done) => done && screen.isFocused() && follow()))
  function openReader() {
    if (hasText) return follow()
    showToast({
      message: 'Reading along needs the book’s EPUB',
      action: { title: 'Attach', onPress: attach },
    })
  }

  return (
    <View style={styles.row}>
      <ActionTile
        icon="format-list-bulleted"
        title="Chapters"
        style={[styles.tile, styles.titled]}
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
        style={[styles.tile, styles.longTitled]}
        onPress={openReader}
        {...readAlong}
      />
      <ActionTile
        icon="edit-note"
        title="Note"
        style={styles.tile}
        onPress={() => noteThisMoment(book.id, player.positionNow())}
      />
      <ChapterSheet book={book} chapters={chapters} open={sheet === 'chapters'} onClose={close} />
      <SpeedSheet open={sheet === 'speed'} onClose={close} />
      <SleepSheet sleep={sleep} open={sheet === 'sleep'} onClose={close} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  tile: { flex: 1 },
  titled: { minWidth: 52 },
  longTitled: { minWidth: 60 },
})
