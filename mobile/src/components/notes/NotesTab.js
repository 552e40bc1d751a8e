export const NotesTab = () => null
