export { FindTextScreen as default } from '@/catalogue/FindTextScreen'
