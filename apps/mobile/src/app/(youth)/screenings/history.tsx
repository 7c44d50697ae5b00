export { HistoryScreen as default } from '../../../features/screenings/history-screen';
