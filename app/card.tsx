export { CardEditorScreen as default } from '@/flashcards/CardEditorScreen'
