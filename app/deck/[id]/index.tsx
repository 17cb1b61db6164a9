export { DeckScreen as default } from '@/flashcards/DeckScreen'
