import emptyTrash from './recovery/empty-trash.svg';
import noFavorites from './search/no-favorites.svg';
import noResults from './search/no-results.svg';

const aspectRatio = 200 / 160;

export const journalArtworks = {
  emptyTrash: { source: emptyTrash, aspectRatio },
  noFavorites: { source: noFavorites, aspectRatio },
  noResults: { source: noResults, aspectRatio },
};
