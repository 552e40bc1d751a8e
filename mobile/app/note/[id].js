export { NoteScreen as default } from '@/src/components/frame/laterParts'
