import { View } from 'react-native'
import { RadioGroup, type Choosing } from './RadioGroup'
import { Text } from './Text'
import { themedStyles } from './theme'
import { radius, space, TARGET_DP } from './tokens'

export function Segments<Value>(props: Choosing<Value>) {
  const styles = useStyles()
  return (
    <RadioGroup {...props} style={styles.track} optionStyle={styles.target}>
      {({ title }, chosen) => (
        <View style={[styles.segment, chosen && styles.chosen]}>
          <Text variant="control" color={chosen ? 'onAccent' : 'text'} fitted>
            {title}
          </Text>
        </View>
      )}
    </RadioGroup>
  )
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.pill, backgroundColor: colors.control },
  target: { flexGrow: 1, flexShrink: 1, height: TARGET_DP, padding: 3, borderRadius: radius.pill },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
  chosen: { backgroundColor: colors.accent },
}))
