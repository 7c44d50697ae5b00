export { ScreeningScreen as default } from '../../../features/screenings/screening-screen';
