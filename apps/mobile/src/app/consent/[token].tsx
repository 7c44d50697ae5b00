export { ConsentLinkScreen as default } from '../../features/consent/consent-link-screen';
