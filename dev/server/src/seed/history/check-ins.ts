import { createCheckIn, type Mood, type MoodTag } from '@wellness/domain';
import type { HistoryRecord } from './history-record.ts';
import { selectSeededItem } from './seeded-random.ts';

type CheckInRow = [daysAgo: number, hour: number, mood: Mood, tags: MoodTag[], note: string];

const ROWS_WITH_NOTES: CheckInRow[] = [
  [90, 21, 'okay', ['future'], 'New term, new room, same wobbly chair.'],
  [87, 22, 'sad', ['family'], 'Amma’s pickle ran out. Didn’t expect that to get me.'],
  [83, 18, 'happy', ['friends'], 'Chai with Zoya turned into three hours.'],
  [79, 7, 'calm', ['body'], 'Walked to class the long way, under the gulmohars.'],
  [74, 20, 'grateful', ['friends'], 'Kabir saved me a seat and his notes.'],
  [70, 15, 'happy', ['other'], 'The circuit worked on the first try!'],
  [66, 23, 'tired', ['sleep'], 'One more episode was four more episodes.'],
  [58, 19, 'angry', ['friends'], 'Did the whole group project. Got a quarter of the thanks.'],
  [56, 22, 'sad', ['friends'], 'Zoya and I are being very polite to each other.'],
  [52, 18, 'grateful', ['friends'], 'We talked. She brought vada pav as a peace offering.'],
  [47, 13, 'okay', ['love'], 'Said hi to the library person. Just hi. Still counts.'],
  [43, 21, 'anxious', ['future', 'family'], 'Everyone seems to have an internship lined up.'],
  [38, 10, 'anxious', ['exams'], 'Timetable is out. Four papers in eleven days.'],
  [34, 22, 'tired', ['exams', 'sleep'], 'Aaj bas do chapter hue, par hue toh sahi.'],
  [31, 17, 'calm', ['exams'], 'Made a plan that has actual breaks in it.'],
  [28, 23, 'anxious', ['exams', 'sleep'], 'Physics mock tomorrow and I keep rereading the same page'],
  [26, 20, 'angry', ['family'], 'Got compared to my cousin again.'],
  [24, 8, 'anxious', ['exams', 'body'], 'First paper. Stomach in knots. Ate the banana anyway.'],
  [21, 16, 'sad', ['exams'], 'Blanked on a derivation I knew last night.'],
  [20, 21, 'grateful', ['family'], 'Appa called and didn’t ask about marks once.'],
  [17, 14, 'okay', ['exams'], 'ठीक-ठाक गया। अब बस एक पेपर और।'],
  [14, 13, 'happy', ['exams', 'friends'], 'DONE. Kulfi for lunch.'],
  [13, 11, 'tired', ['sleep'], 'Slept twelve hours and could do twelve more.'],
  [10, 9, 'calm', ['family'], 'Home. Filter coffee and nothing to revise.'],
  [7, 19, 'grateful', ['family'], 'Paati oiled my hair and told the mango story again.'],
  [6, 8, 'calm', ['sleep'], 'Woke up before the alarm and just listened to the birds.'],
  [5, 15, 'okay', [], 'A plain day. I’ll take it.'],
  [4, 22, 'tired', ['body'], 'Nine hours on the train back.'],
  [3, 21, 'anxious', ['exams', 'future'], 'Someone said results might come early.'],
  [2, 18, 'happy', ['friends'], 'Badminton with Zoya. Lost badly, laughed a lot.'],
  [1, 21, 'calm', ['sleep'], 'Phone on the desk, not under the pillow.'],
];

interface Period {
  startDaysAgo: number;
  endDaysAgo: number;
  moods: Mood[];
  /** The tags of the moods that have no entry in TAGS_BY_MOOD. */
  tags: MoodTag[][];
}

/** The start of term, mid-term, revision, exams, and the break after them. */
const PERIODS: Period[] = [
  { startDaysAgo: 90, endDaysAgo: 62, moods: ['happy', 'calm', 'calm', 'okay', 'grateful', 'tired'], tags: [[]] },
  {
    startDaysAgo: 61,
    endDaysAgo: 39,
    moods: ['okay', 'okay', 'calm', 'happy', 'tired', 'sad'],
    tags: [['friends'], ['future'], []],
  },
  {
    startDaysAgo: 38,
    endDaysAgo: 25,
    moods: ['okay', 'tired', 'tired', 'anxious', 'anxious', 'calm'],
    tags: [['exams'], ['exams', 'future']],
  },
  {
    startDaysAgo: 24,
    endDaysAgo: 15,
    moods: ['anxious', 'anxious', 'anxious', 'tired', 'tired', 'okay'],
    tags: [['exams'], ['exams', 'sleep']],
  },
  { startDaysAgo: 14, endDaysAgo: 1, moods: ['calm', 'calm', 'happy', 'grateful', 'okay'], tags: [['family'], []] },
];

const TAGS_BY_MOOD: Partial<Record<Mood, MoodTag[][]>> = {
  happy: [['friends'], ['friends'], []],
  calm: [['sleep'], ['body'], []],
  grateful: [['family'], ['friends']],
  tired: [['sleep'], ['sleep'], ['sleep', 'body']],
};

/** Some days have no check-in, and some have two. */
const HOURS_OF_DAY = [[], [8], [14], [18], [21], [22], [7, 21], [9, 19]];

function generateRows({ startDaysAgo, endDaysAgo, moods, tags }: Period): CheckInRow[] {
  return Array.from({ length: startDaysAgo - endDaysAgo + 1 }, (_, index) => startDaysAgo - index)
    .filter((daysAgo) => !ROWS_WITH_NOTES.some(([noteDaysAgo]) => noteDaysAgo === daysAgo))
    .flatMap((daysAgo) =>
      selectSeededItem(`hours/${daysAgo}`, HOURS_OF_DAY).map((hour): CheckInRow => {
        const mood = selectSeededItem(`mood/${daysAgo}/${hour}`, moods);
        return [daysAgo, hour, mood, selectSeededItem(`tags/${daysAgo}/${hour}`, TAGS_BY_MOOD[mood] ?? tags), ''];
      }),
    );
}

export function listCheckIns(): HistoryRecord[] {
  return [...ROWS_WITH_NOTES, ...PERIODS.flatMap(generateRows)].map(([daysAgo, hour, mood, tags, note]) => ({
    type: 'check_in',
    daysAgo,
    hour,
    data: createCheckIn({ mood, tags, note }),
  }));
}
