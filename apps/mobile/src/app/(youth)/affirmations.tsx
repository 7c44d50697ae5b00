export { AffirmationsScreen as default } from '../../features/affirmations/affirmations-screen';
