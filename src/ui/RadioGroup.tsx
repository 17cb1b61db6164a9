import type { ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { haptics } from './haptics'
import { Touch } from './Touch'

export interface Choice<Value> {
  value: Value
  title: string
}

export interface Choosing<Value, Option = Choice<Value>> {
  label: string
  options: readonly Option[]
  value: Value
  onChange(value: Value): void
}

interface Props<Value, Option> extends Choosing<Value, Option> {
  style: StyleProp<ViewStyle>
  optionStyle: StyleProp<ViewStyle>
  children(option: Option, chosen: boolean): ReactNode
}

/** One choice of several, each drawn by the caller. */
export function RadioGroup<Value, Option extends Choice<Value>>(props: Props<Value, Option>) {
  return (
    <View role="radiogroup" aria-label={props.label} style={props.style}>
      {props.options.map((option) => (
        <Touch
          key={option.title}
          role="radio"
          label={option.title}
          aria-checked={option.value === props.value}
          style={props.optionStyle}
          onPress={() => {
            haptics.tick()
            props.onChange(option.value)
          }}
        >
          {props.children(option, option.value === props.value)}
        </Touch>
      ))}
    </View>
  )
}
