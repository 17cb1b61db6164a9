export { ReviewScreen as default } from '@/flashcards/ReviewScreen'
