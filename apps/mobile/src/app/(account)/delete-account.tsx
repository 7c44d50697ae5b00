export { DeleteAccountScreen as default } from '../../features/deletion/delete-account-screen';
