export { HotlinesScreen as default } from '../../features/hotlines/hotlines-screen';
