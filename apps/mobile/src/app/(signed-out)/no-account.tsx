export { NoAccountScreen as default } from '../../features/auth/no-account-screen';
