import { router, useLocalSearchParams } from 'expo-router'
import type { ComponentType } from 'react'
import { routes } from '@/lib/routes'
import { useRecord } from '@/storage/useCollection'
import { Button } from '@/ui/Button'
import { EmptyState } from '@/ui/EmptyState'
import { Screen } from '@/ui/Screen'
import { books } from './books'
import type { Book } from './model'

/** A screen about the book that its address names. */
export const withRouteBook = (Content: ComponentType<{ book: Book }>) =>
  function RouteBook() {
    const book = useRecord(books, useLocalSearchParams<{ id: string }>().id)
    if (book) return <Content key={book.id} book={book} />
    return (
      <Screen>
        <EmptyState icon="search-off" title="This book is not in your library">
          <Button title="Go to the library" onPress={() => router.dismissTo(routes.library)} />
        </EmptyState>
      </Screen>
    )
  }
