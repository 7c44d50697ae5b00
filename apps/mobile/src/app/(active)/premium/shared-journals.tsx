export { SharedJournalsOfferScreen as default } from '../../../features/premium/shared-journals-offer-screen';
