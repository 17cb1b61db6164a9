import { FlashList, type FlashListProps } from '@shopify/flash-list'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { space } from './tokens'
import { useKeyboardHeight } from './useKeyboardHeight'

/** The list in a sheet of fixed height. Its last row scrolls clear of the home bar and the keyboard. */
export function SheetList<Item>(props: FlashListProps<Item>) {
  const paddingBottom = useSafeAreaInsets().bottom + useKeyboardHeight() + space.xl
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom }}
      {...props}
    />
  )
}
