export { AlertGuideScreen as default } from '../../features/parents/alert-guide-screen';
