export { PagesScreen as default } from '../../features/journal/search/pages-screen';
