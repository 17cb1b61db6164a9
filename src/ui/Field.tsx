import { TextInput, View, type TextInputProps } from 'react-native'
import { Icon } from './Icon'
import { Text } from './Text'
import { themedStyles, useColors } from './theme'
import { radius, space, TARGET_DP } from './tokens'
import { typeStyles } from './typography'
import { useAnnouncement } from './useAnnouncement'

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const
const KINDS = {
  text: {},
  name: VERBATIM,
  address: { ...VERBATIM, inputMode: 'url' },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  secret: { ...VERBATIM, secureTextEntry: true },
} satisfies Record<string, TextInputProps>

interface Props extends TextInputProps {
  label: string
  kind?: keyof typeof KINDS
  error?: string
}

export function Field({ label, kind = 'text', error, style, ...props }: Props) {
  const styles = useStyles()
  const colors = useColors()
  useAnnouncement(error)
  return (
    <View style={styles.field}>
      <Text variant="detail" color="secondary" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.hint}
        style={[styles.input, props.multiline && styles.tall, !!error && styles.wrong, style]}
        {...KINDS[kind]}
        {...props}
      />
      {error ? (
        <View role="alert" style={styles.error}>
          <Icon name="error-outline" size={16} color="accentText" />
          <Text variant="detail" color="accentText" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : null}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  input: {
    ...typeStyles.body,
    minHeight: TARGET_DP,
    padding: space.md,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.hint,
    color: colors.text,
  },
  tall: { minHeight: 110, textAlignVertical: 'top' },
  wrong: { borderColor: colors.accentText },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  errorText: { flex: 1, minWidth: 0 },
}))
