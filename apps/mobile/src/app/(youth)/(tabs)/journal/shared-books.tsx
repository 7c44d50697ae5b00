export { SharedBooksScreen as default } from '../../../../features/shared-books/shared-books-screen';
