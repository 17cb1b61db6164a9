export { GenerateScreen as default } from '@/flashcards/GenerateScreen'
