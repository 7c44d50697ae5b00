export { ChildHelplinesScreen as default } from '../../features/auth/child-helplines-screen';
