import { View } from 'react-native'
import { haptics } from './haptics'
import { Text } from './Text'
import { themedStyles } from './theme'
import { radius, space, TARGET_DP } from './tokens'
import { Touch } from './Touch'

interface Props<Value> {
  label: string
  options: readonly { value: Value; title: string }[]
  value: Value
  onChange(value: Value): void
}

export function Segments<Value>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles()
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value
        return (
          <Touch
            key={option.title}
            role="radio"
            aria-checked={chosen}
            style={styles.target}
            onPress={() => {
              haptics.tick()
              onChange(option.value)
            }}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text variant="control" color={chosen ? 'onAccent' : 'text'} fitted>
                {option.title}
              </Text>
            </View>
          </Touch>
        )
      })}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.pill, backgroundColor: colors.control },
  target: { flexGrow: 1, flexShrink: 1, height: TARGET_DP, padding: 3, borderRadius: radius.pill },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
  },
  chosen: { backgroundColor: colors.accent },
}))
