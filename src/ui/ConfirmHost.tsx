import { usePathname } from 'expo-router'
import { useEffect, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'
import { useStore } from '@/lib/useStore'
import { scrolledByKeys } from '@/platform/keys'
import { overlay } from '@/platform/overlay'
import { Button } from './Button'
import { openQuestion, type Question } from './confirm'
import { haptics } from './haptics'
import { durationsMs } from './motion'
import { Text } from './Text'
import { themedStyles } from './theme'
import { radius, space } from './tokens'
import { useOverlay } from './useOverlay'

const { takeFocus } = overlay

export function ConfirmHost() {
  const question = useStore(openQuestion)
  return question ? <Dialog {...question} /> : null
}

function Dialog(question: Question & { answer(yes: boolean): void }) {
  const { title, detail, action, danger, answer } = question
  const styles = useStyles()
  useOverlay(() => answer(false))
  const path = usePathname()
  const [askedAt] = useState(path)
  useEffect(() => {
    if (path !== askedAt) answer(false)
  })
  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.quick)}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <View ref={takeFocus} role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
        <ScrollView {...scrolledByKeys} contentContainerStyle={styles.words}>
          <Text variant="heading">{title}</Text>
          {detail ? <Text color="secondary">{detail}</Text> : null}
        </ScrollView>
        <View style={styles.buttons}>
          <Button kind="outlined" title="Cancel" onPress={() => answer(false)} />
          <Button
            kind={danger ? 'danger' : 'main'}
            icon={danger ? 'delete-outline' : undefined}
            title={action}
            onPress={() => {
              if (danger) haptics.warning()
              answer(true)
            }}
          />
        </View>
      </View>
    </Animated.View>
  )
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    gap: space.xl,
    padding: space.xl,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.sheet,
  },
  words: { gap: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
}))
