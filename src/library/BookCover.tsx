import { useLoad } from '@/lib/useLoad'
import { files } from '@/platform/files'
import { Cover, hueOf, type CoverProps } from '@/ui/Cover'
import type { Book } from './model'

/** Null while it is being found, and undefined for a book without a picture. */
export function useCoverUri({ coverPath }: Book): string | null | undefined {
  const { loading, value } = useLoad(coverPath, async () => coverPath && files.uriOf(coverPath))
  return coverPath && loading ? null : value
}

type Props = { book: Book } & Omit<CoverProps, 'title' | 'hue' | 'source'>

export function BookCover({ book, ...shape }: Props) {
  const uri = useCoverUri(book)
  const source = typeof uri === 'string' ? { uri } : uri
  return <Cover title={book.title} hue={hueOf(book.id)} source={source} {...shape} />
}
