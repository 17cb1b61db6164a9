export { ReadingSettingsScreen as default } from '@/reader/display/ReadingSettingsScreen'
