export { NoteReviewScreen as default } from '../../../features/supporters/note-review-screen';
