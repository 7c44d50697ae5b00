export { CategoryScreen as default } from '../../../features/exercises/catalogue/category-screen';
