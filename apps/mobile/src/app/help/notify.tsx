export { NotifyScreen as default } from '../../features/contacts/notify-screen';
