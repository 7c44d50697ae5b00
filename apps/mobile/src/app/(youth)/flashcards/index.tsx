export { DeckListScreen as default } from '../../../features/flashcards/deck-list-screen';
