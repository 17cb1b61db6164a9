import { View, type ViewProps } from 'react-native'
import { themedStyles } from './theme'
import { radius, space } from './tokens'

export function Card({ style, ...props }: ViewProps) {
  return <View style={[useStyles().card, style]} {...props} />
}

const useStyles = themedStyles((colors) => ({
  card: {
    padding: space.lg,
    gap: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
}))
