import { FlashList } from '@shopify/flash-list'
import { View } from 'react-native'
import { Chip } from '@/ui/Chip'
import { space, TARGET_DP } from '@/ui/tokens'

interface Props {
  choices: readonly { id: string; title: string }[]
  chosenId: string
  onChoose(id: string): void
}

export function BookChips({ choices, chosenId, onChoose }: Props) {
  return (
    <View role="radiogroup" aria-label="Book" style={{ height: TARGET_DP }}>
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
