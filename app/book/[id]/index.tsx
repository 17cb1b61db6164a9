export { BookScreen as default } from '@/library/BookScreen'
