export { CheckInScreen as default } from '../../features/mood/check-in-screen';
