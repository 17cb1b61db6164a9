export { BrowseScreen as default } from '@/server/BrowseScreen'
