export { ParentNotesScreen as default } from '../../features/parents/parent-notes-screen';
