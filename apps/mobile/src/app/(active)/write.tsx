export { WriteScreen as default } from '../../features/journal-editor/write-screen';
