export { NoteScreen as default } from '@/src/components/notes/NoteScreen'
