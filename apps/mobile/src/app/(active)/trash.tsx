export { TrashScreen as default } from '../../features/journal/recovery/trash-screen';
