import { View, type ViewProps } from 'react-native'
import { themedStyles } from '@/ui/theme'
import { space } from '@/ui/tokens'

/** A row of controls that floats over the text. */
export function FloatingPill({ style, ...props }: ViewProps) {
  return <View style={[useStyles().pill, style]} {...props} />
}

const useStyles = themedStyles((colors) => ({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: 26,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
    boxShadow: '0 4px 16px #00000040',
  },
}))
