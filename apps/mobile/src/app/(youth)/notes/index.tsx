export { NotesScreen as default } from '../../../features/supporters/notes-screen';
