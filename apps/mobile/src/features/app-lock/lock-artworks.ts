import hourglass from './hourglass.svg';
import lockedJournal from './locked-journal.svg';

export const lockArtworks = {
  hourglass: { source: hourglass, aspectRatio: 200 / 160 },
  lockedJournal: { source: lockedJournal, aspectRatio: 200 / 160 },
};
