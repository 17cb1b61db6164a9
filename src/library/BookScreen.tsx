import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MiniPlayer } from '@/player/MiniPlayer'
import { Dock } from '@/ui/Dock'
import { BookDetail } from './BookDetail'
import { withRouteBook } from './withRouteBook'

export const BookScreen = withRouteBook(function BookAlone({ book }) {
  const { bottom } = useSafeAreaInsets()
  return (
    <View style={{ flex: 1 }}>
      <BookDetail book={book} />
      <Dock bottom={bottom}>
        <MiniPlayer />
      </Dock>
    </View>
  )
})
