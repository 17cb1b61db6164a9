import { useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/ui/Button'
import { goBack } from '@/ui/goBack'
import { Group } from '@/ui/Group'
import { haptics } from '@/ui/haptics'
import { IconTile } from '@/ui/IconTile'
import { Notice } from '@/ui/Notice'
import { Row } from '@/ui/Row'
import { Screen } from '@/ui/Screen'
import { Text } from '@/ui/Text'
import { useColors } from '@/ui/theme'
import { showToast } from '@/ui/toast'
import { space } from '@/ui/tokens'
import { useAction } from '@/ui/useAction'
import { entitlements, takeWaitingAction, useIsPro } from './entitlement'
import { TIER_NAMES } from './tierNames'
import { TierPill } from './TierPill'

const BENEFITS = [
  {
    icon: 'auto-awesome',
    title: 'Flashcards from your notes',
    help: 'Drafted by the AI provider that you set up.',
  },
  { icon: 'ios-share', title: 'Note export', help: 'Your notes as Markdown.' },
  {
    icon: 'dns',
    title: 'More than one server',
    help: 'As many Audiobookshelf servers as you have.',
  },
  {
    icon: 'text-fields',
    title: 'More reading fonts',
    help: 'Literata, Source Serif 4, Lora and a font file of your own.',
  },
] as const

/** Gives what to do once Pro is unlocked: leave, and go on with the action that led here. */
function useGoingOn() {
  const action = useRef<() => void>(undefined)
  const isUnlocked = useRef(false)
  useEffect(() => {
    action.current ??= takeWaitingAction()
    // It runs once this screen is gone, so that a picker or share sheet has a screen to open over.
    return () => (isUnlocked.current ? action.current?.() : undefined)
  }, [])
  return () => {
    haptics.success()
    if (!action.current) return
    isUnlocked.current = true
    showToast({ message: `${TIER_NAMES[entitlements.getTier()]} unlocked` })
    goBack()
  }
}

export function PaywallScreen() {
  const isPro = useIsPro()
  const goOn = useGoingOn()
  const [outcome, setOutcome] = useState<{ message: string; tone: 'info' | 'success' }>()

  const buying = useAction(async () => {
    setOutcome(undefined)
    await entitlements.purchasePro()
    goOn()
  })
  const restoring = useAction(async () => {
    setOutcome(undefined)
    const found = await entitlements.restore()
    if (found === 'free')
      return setOutcome({ message: 'No earlier purchase was found', tone: 'info' })
    setOutcome({ message: `Your ${TIER_NAMES[found]} purchase is restored`, tone: 'success' })
    goOn()
  })
  const failure = buying.failure ?? restoring.failure

  return (
    <Screen
      leave="close"
      haloHue={useColors().gold}
      footer={
        <>
          {failure && <Notice message={failure.message} detail={failure.detail} />}
          {outcome && <Notice {...outcome} />}
          {!isPro && <Button title="Buy" busy={buying.busy} onPress={buying.run} />}
          <Button
            kind="plain"
            title="Restore Purchases"
            busy={restoring.busy}
            onPress={restoring.run}
          />
        </>
      }
    >
      <View style={styles.top}>
        <Text variant="overline">Margent Pro</Text>
        <Text variant="title" centered>
          {isPro ? 'Everything is unlocked' : 'Get more from each book'}
        </Text>
        {isPro && <TierPill />}
      </View>
      <Group>
        {BENEFITS.map(({ icon, ...words }) => (
          <Row key={icon} leading={<IconTile icon={icon} gold />} {...words} />
        ))}
      </Group>
      <Text variant="detail" color="secondary" centered>
        One purchase, no subscription. Listening, reading and the fonts for dyslexia and low vision
        are always free.
      </Text>
      {!isPro && (
        <Notice
          tone="info"
          message="This build takes no payment"
          detail="Buy unlocks Pro on this device at no charge."
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  top: { alignItems: 'center', gap: space.sm, paddingBottom: space.md },
})
