export { ImportScreen as default } from '@/importing/screen/ImportScreen'
