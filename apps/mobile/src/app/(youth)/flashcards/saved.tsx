export { SavedCardsScreen as default } from '../../../features/flashcards/saved-cards-screen';
