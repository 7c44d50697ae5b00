export { SharedBookScreen as default } from '../../../features/shared-books/shared-book-screen';
