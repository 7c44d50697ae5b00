export { ResultScreen as default } from '../../../../features/screenings/result-screen';
