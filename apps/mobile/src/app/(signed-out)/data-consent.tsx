export { DataConsentScreen as default } from '../../features/auth/data-consent-screen';
