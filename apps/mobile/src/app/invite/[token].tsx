export { NoteLinkScreen as default } from '../../features/supporters/note-link-screen';
