export { ShelfScreen as default } from '../../../../features/journal/shelf/shelf-screen';
