import categoryBreathing from '../../assets/illustrations/category-breathing.svg';
import categoryCbt from '../../assets/illustrations/category-cbt.svg';
import categoryGrounding from '../../assets/illustrations/category-grounding.svg';
import categoryRelaxation from '../../assets/illustrations/category-relaxation.svg';
import categoryStudy from '../../assets/illustrations/category-study.svg';
import companionMark from '../../assets/illustrations/companion-mark.svg';
import emptyError from '../../assets/illustrations/empty-error.svg';
import emptyJournal from '../../assets/illustrations/empty-journal.svg';
import emptyOffline from '../../assets/illustrations/empty-offline.svg';
import emptyPermission from '../../assets/illustrations/empty-permission.svg';
import emptyTrends from '../../assets/illustrations/empty-trends.svg';
import help from '../../assets/illustrations/help.svg';
import journalCover from '../../assets/illustrations/journal-cover.svg';
import mail from '../../assets/illustrations/mail.svg';
import paperKraft from '../../assets/illustrations/paper-kraft.svg';
import sunrise from '../../assets/illustrations/sunrise.svg';
import type { Artwork } from './illustration';

export const artworks = {
  categoryBreathing: { source: categoryBreathing, aspectRatio: 200 / 160 },
  categoryCbt: { source: categoryCbt, aspectRatio: 200 / 160 },
  categoryGrounding: { source: categoryGrounding, aspectRatio: 200 / 160 },
  categoryRelaxation: { source: categoryRelaxation, aspectRatio: 200 / 160 },
  categoryStudy: { source: categoryStudy, aspectRatio: 200 / 160 },
  companionMark: { source: companionMark, aspectRatio: 1 },
  emptyError: { source: emptyError, aspectRatio: 200 / 160 },
  emptyJournal: { source: emptyJournal, aspectRatio: 200 / 160 },
  emptyOffline: { source: emptyOffline, aspectRatio: 200 / 160 },
  emptyPermission: { source: emptyPermission, aspectRatio: 200 / 160 },
  emptyTrends: { source: emptyTrends, aspectRatio: 200 / 160 },
  help: { source: help, aspectRatio: 150 / 140 },
  journalCover: { source: journalCover, aspectRatio: 220 / 300 },
  mail: { source: mail, aspectRatio: 200 / 160 },
  paperKraft: { source: paperKraft, aspectRatio: 1 },
  sunrise: { source: sunrise, aspectRatio: 200 / 160 },
} satisfies Record<string, Artwork>;
