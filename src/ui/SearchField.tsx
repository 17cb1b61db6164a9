import { useState } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { themedStyles, useColors } from './theme'
import { CONTROL_TEXT_SCALE, radius, space, TARGET_DP } from './tokens'
import { faces } from './typography'

interface Props extends Omit<TextInputProps, 'style'> {
  label: string
  value: string
  onChangeText(text: string): void
}

export function SearchField({ label, ...props }: Props) {
  const styles = useStyles()
  const colors = useColors()
  const [focused, setFocused] = useState(false)
  return (
    <View style={[styles.pill, focused && styles.focused]}>
      <Icon name="search" size={20} color={focused ? 'accentText' : 'hint'} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.hint}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          bare
          icon="cancel"
          size={18}
          color="hint"
          label="Clear search"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  pill: {
    height: TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hint,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  input: {
    flex: 1,
    minWidth: 0,
    height: '100%',
    fontFamily: faces.regular,
    fontSize: 16,
    color: colors.text,
  },
}))
