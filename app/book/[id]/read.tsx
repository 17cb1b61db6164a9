export { ReaderScreen as default } from '@/reader/ReaderScreen'
