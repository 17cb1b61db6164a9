import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { BookDetail } from './BookDetail'
import { withRouteBook } from './withRouteBook'

export const BookScreen = withRouteBook(function BookAlone({ book }) {
  const { bottom } = useSafeAreaInsets()
  return (
    <View style={{ flex: 1 }}>
      <BookDetail book={book} />
      <View style={{ position: 'absolute', left: 0, right: 0, bottom }}>{/*DOCK*/}</View>
    </View>
  )
})
