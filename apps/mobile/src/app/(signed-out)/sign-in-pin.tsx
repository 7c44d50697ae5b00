export { SignInPinScreen as default } from '../../features/auth/sign-in-pin-screen';
