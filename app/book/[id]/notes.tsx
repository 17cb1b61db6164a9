export { BookNotesScreen as default } from '@/notes/NotesScreen'
