export { CrisisScreen as default } from '../../features/crisis/crisis-screen';
