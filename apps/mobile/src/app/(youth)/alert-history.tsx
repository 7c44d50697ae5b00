export { AlertHistoryScreen as default } from '../../features/contacts/alert-history-screen';
