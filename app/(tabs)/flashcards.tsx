export { DecksScreen as default } from '@/flashcards/DecksScreen'
