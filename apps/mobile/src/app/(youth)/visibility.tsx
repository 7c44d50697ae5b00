export { VisibilityScreen as default } from '../../features/visibility/visibility-screen';
