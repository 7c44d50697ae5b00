export { NotFoundScreen as default } from '../features/failures/not-found-screen';
