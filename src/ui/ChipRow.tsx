import { FlashList } from '@shopify/flash-list'
import { View } from 'react-native'
import { Chip } from './Chip'
import { space, TARGET_DP } from './tokens'

interface Props {
  label: string
  choices: readonly { id: string; title: string }[]
  chosenId?: string
  onChoose(id: string): void
}

export function ChipRow({ label, choices, chosenId, onChoose }: Props) {
  return (
    <View role="radiogroup" aria-label={label} style={{ height: TARGET_DP }}>
      <FlashList
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        data={choices}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, title } }) => (
          <Chip
            title={title}
            selected={id === chosenId}
            onPress={() => onChoose(id)}
            style={{ maxWidth: 220, marginRight: space.sm }}
          />
        )}
      />
    </View>
  )
}
