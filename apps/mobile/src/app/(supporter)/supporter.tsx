export { SupporterHomeScreen as default } from '../../features/supporters/supporter-home-screen';
