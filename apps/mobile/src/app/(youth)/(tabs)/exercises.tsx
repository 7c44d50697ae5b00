export { CatalogueScreen as default } from '../../../features/exercises/catalogue/catalogue-screen';
