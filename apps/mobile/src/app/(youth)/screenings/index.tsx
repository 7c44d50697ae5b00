export { ScreeningListScreen as default } from '../../../features/screenings/screening-list-screen';
