export { EditBookScreen as default } from '@/library/EditBookScreen'
