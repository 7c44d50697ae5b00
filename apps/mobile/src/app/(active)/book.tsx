export { ReaderScreen as default } from '../../features/journal/reader/reader-screen';
