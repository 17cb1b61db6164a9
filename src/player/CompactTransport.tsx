import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from '@/lib/useStore'
import { Text } from '@/ui/Text'
import { ColorsContext, useColors } from '@/ui/theme'
import { radius, space, TARGET_DP } from '@/ui/tokens'
import { Touch } from '@/ui/Touch'
import { PlayButton } from './parts/PlayButton'
import { SkipButton } from './parts/SkipButton'
import { player } from './player'
import { SpeedSheet } from './sheets/SpeedSheet'
import { formatSpeed } from './speed'

interface Props {
  bookId: string
  /** Left out, it takes the palette around it. */
  colors?: { ink: string }
}

/** Play, skips and speed for the reader's bar. Only Play works until this book is the loaded one. */
export function CompactTransport({ bookId, colors }: Props) {
  const speed = useStore(player.state, (now) => (now?.book.id === bookId ? now.speed : undefined))
  const [showsSpeed, setShowsSpeed] = useState(false)
  const around = useColors()
  const text = colors?.ink ?? around.text
  const palette = useMemo(() => ({ ...around, text }), [around, text])
  const disabled = speed === undefined
  return (
    <View style={styles.row}>
      <ColorsContext value={palette}>
        <View style={styles.side} />
        <SkipButton direction={-1} disabled={disabled} />
        <PlayButton bookId={bookId} size={42} />
        <SkipButton direction={1} disabled={disabled} />
        {disabled ? (
          <View style={styles.side} />
        ) : (
          <Touch
            label={`Speed, ${formatSpeed(speed)}`}
            style={styles.side}
            onPress={() => setShowsSpeed(true)}
          >
            <Text variant="control" centered fitted>
              {formatSpeed(speed)}
            </Text>
          </Touch>
        )}
      </ColorsContext>
      <SpeedSheet open={showsSpeed && !disabled} onClose={() => setShowsSpeed(false)} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  side: {
    width: TARGET_DP,
    height: TARGET_DP,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
})
