import type { Exercise, ExerciseCategory } from '@wellness/domain';
import breathingDark from '../../../assets/illustrations/category-breathing-dark.svg';
import cbtDark from '../../../assets/illustrations/category-cbt-dark.svg';
import groundingDark from '../../../assets/illustrations/category-grounding-dark.svg';
import relaxationDark from '../../../assets/illustrations/category-relaxation-dark.svg';
import studyDark from '../../../assets/illustrations/category-study-dark.svg';
import { artworks } from '../../ui/artworks';
import type { Artwork } from '../../ui/illustration';
import calendar from './artwork/calendar.svg';
import chai from './artwork/chai.svg';
import emptyCalendar from './artwork/empty-calendar.svg';
import flowers from './artwork/flowers.svg';
import forest from './artwork/forest.svg';
import kite from './artwork/kite.svg';
import lotus from './artwork/lotus.svg';
import moon from './artwork/moon.svg';
import notebook from './artwork/notebook.svg';
import rain from './artwork/rain.svg';
import rangoli from './artwork/rangoli.svg';
import stream from './artwork/stream.svg';
import sunrise from './artwork/sunrise.svg';
import wave from './artwork/wave.svg';

const ASPECT_RATIO = 200 / 160;

export const CALENDAR_ARTWORK: Artwork = { source: calendar, aspectRatio: ASPECT_RATIO };
export const EMPTY_CALENDAR_ARTWORK: Artwork = { source: emptyCalendar, aspectRatio: ASPECT_RATIO };
export const KITE_ARTWORK: Artwork = { source: kite, aspectRatio: ASPECT_RATIO };

/** The dark green of the light artwork has too little contrast with the dark tints. */
export const ARTWORK_BY_CATEGORY: Record<ExerciseCategory, Artwork> = {
  breathing: { ...artworks.categoryBreathing, darkSource: breathingDark },
  grounding: { ...artworks.categoryGrounding, darkSource: groundingDark },
  cbt: { ...artworks.categoryCbt, darkSource: cbtDark },
  study: { ...artworks.categoryStudy, darkSource: studyDark },
  relaxation: { ...artworks.categoryRelaxation, darkSource: relaxationDark },
};

const SOURCE_BY_EXERCISE_ID: Record<string, number> = {
  'four-seven-eight': moon,
  'physiological-sigh': wave,
  'even-breathing': kite,
  'long-exhale': chai,
  'humming-breath': flowers,
  'stop-technique': chai,
  'body-scan': lotus,
  rangoli,
  'count-back': kite,
  'urge-five-minutes': wave,
  'urge-fifteen-minutes': rain,
  'worry-window': rain,
  'assertive-communication': notebook,
  'kind-words': chai,
  'three-good-things': flowers,
  'friendship-cards': kite,
  'starting-out-cards': sunrise,
  'just-start': sunrise,
  'brain-dump': notebook,
  'exam-reframe': kite,
  'night-before-exam': moon,
  'results-day': calendar,
  'talking-about-marks': chai,
  meditation: lotus,
  'muscle-relaxation': flowers,
  'wind-down': moon,
  'leaves-on-a-stream': stream,
  'gentle-start': sunrise,
  'rain-sounds': rain,
  'sea-sounds': wave,
  'forest-sounds': forest,
};

export function getExerciseArtwork({ id, category }: Exercise): Artwork {
  const source = SOURCE_BY_EXERCISE_ID[id];
  return source === undefined ? ARTWORK_BY_CATEGORY[category] : { source, aspectRatio: ASPECT_RATIO };
}
