export { HistoryScreen as default } from '../../features/exercises/history/history-screen';
