export { RevisionsScreen as default } from '../../features/journal/recovery/revisions-screen';
