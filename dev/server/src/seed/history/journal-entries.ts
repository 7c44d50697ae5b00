import { createJournalEntry, type JournalEntry } from '@wellness/domain';
import type { HistoryRecord } from './history-record.ts';

interface EntryRow extends Partial<JournalEntry> {
  daysAgo: number;
  hour: number;
  lines: string[];
}

const FREE_ROWS: EntryRow[] = [
  {
    daysAgo: 89,
    hour: 22,
    paper: 'lined',
    lines: [
      'Second year. The new room faces a neem tree, and a very loud koel lives in it.',
      'I told myself I’d write here when my head gets crowded. So: hello, page. It’s a bit crowded.',
    ],
  },
  {
    daysAgo: 83,
    hour: 21,
    paper: 'dotted',
    font: 'neat',
    isFavorite: true,
    lines: [
      'Went for one cutting chai with Zoya and came back after dark. She’s scared of the same things I am, she just says them out loud.',
      'I want to learn how to do that.',
    ],
  },
  {
    daysAgo: 76,
    hour: 19,
    paper: 'kraft',
    font: 'neat',
    lines: [
      'आज शाम अचानक बारिश आ गई। सब भागे, मैं नहीं भागी।',
      'मिट्टी की ख़ुशबू बिल्कुल घर जैसी थी। थोड़ी देर के लिए यह शहर भी अपना लगा।',
    ],
  },
  {
    daysAgo: 70,
    hour: 17,
    paper: 'plain',
    font: 'marker',
    lines: ['The LED lit up on the FIRST try. Rao sir said “hm”, which from him is a standing ovation.'],
  },
  {
    daysAgo: 63,
    hour: 9,
    paper: 'dotted',
    lines: [
      'Small things that helped this week:',
      'Breakfast before 9',
      'Calling Amma while I walk',
      'Washing the mug straight away',
      'Saying “I don’t get it” in class',
    ],
  },
  {
    daysAgo: 58,
    hour: 23,
    paper: 'lined',
    font: 'pen',
    lines: [
      'I made every slide. Zoya presented them and said “we” the whole time. I smiled, and then I snapped at her about a charger.',
      'It was never about the charger.',
    ],
  },
  {
    daysAgo: 52,
    hour: 21,
    paper: 'lined',
    isFavorite: true,
    lines: [
      'I practised the sentence four times and then actually said it: “I felt left alone with the work.”',
      'She had no idea. Her dad has been unwell and I had no idea either. Ten awkward minutes, and I have my friend back.',
    ],
  },
  {
    daysAgo: 43,
    hour: 22,
    paper: 'dotted',
    font: 'neat',
    lines: [
      'Sab log internship ki baat kar rahe hain aur mujhe abhi tak nahi pata ki mujhe kya pasand hai.',
      'Didi said she didn’t know at nineteen either. Shayad not knowing is also a stage.',
    ],
  },
  {
    daysAgo: 36,
    hour: 20,
    paper: 'plain',
    lines: [
      'Everything in my head, so it can stop circling:',
      'Optics, units 3 and 4',
      'Lab record signatures',
      'Laundry (urgent)',
      'Reply to Paati',
      'Written down, it’s only four things.',
    ],
  },
  {
    daysAgo: 29,
    hour: 23,
    paper: 'lined',
    font: 'neat',
    lines: [
      'Library में छह घंटे बैठी, पर focus सिर्फ़ दो घंटे रहा।',
      'कल से 25 minutes पढ़ाई, फिर 5 minutes का break. Phone Zoya के bag में रहेगा।',
    ],
  },
  {
    daysAgo: 26,
    hour: 22,
    paper: 'kraft',
    font: 'pen',
    lines: [
      'Things I didn’t say on the phone:',
      'I know Ananya topped. I’m glad for her. I am also trying, and I’d like that to be news too.',
    ],
  },
  {
    daysAgo: 21,
    hour: 20,
    paper: 'lined',
    lines: [
      'Physics went badly. I stared at question 4 until the symbols stopped meaning anything.',
      'If Zoya told me this, I’d say one question isn’t the paper and one paper isn’t the degree. Trying to believe it in my own voice.',
    ],
  },
  {
    daysAgo: 20,
    hour: 22,
    paper: 'dotted',
    isFavorite: true,
    lines: [
      'Appa talked for twenty minutes about his tomato plants. At the end he said, “Whatever happens, come home and eat.”',
      'I think the tomatoes were his way of saying it.',
    ],
  },
  {
    daysAgo: 14,
    hour: 18,
    paper: 'plain',
    font: 'marker',
    lines: ['Last paper done! We sat on the canteen steps with kulfi and nobody was allowed to discuss answers.'],
  },
  {
    daysAgo: 9,
    hour: 8,
    paper: 'kraft',
    font: 'neat',
    isFavorite: true,
    lines: ['घर की सुबह: कुकर की सीटी, अप्पा का रेडियो, और अम्मा का तीसरी बार पूछना कि और डोसा चाहिए?', 'हाँ अम्मा, चाहिए।'],
  },
  {
    daysAgo: 3,
    hour: 22,
    paper: 'dotted',
    lines: [
      'Checked the results page five times today. It isn’t even up.',
      'The marks are already decided, so refreshing is just me knocking on an empty room. New rule: once a day, after lunch.',
    ],
  },
  {
    daysAgo: 1,
    hour: 22,
    paper: 'lined',
    lines: [
      'Read back through the exam weeks. I was so sure that feeling would never end, and I can barely remember it now.',
      'Note for next time: it passes. Eat breakfast. Call home before it gets heavy, not after.',
    ],
  },
];

const PROMPT_ROWS: EntryRow[] = [
  {
    daysAgo: 80,
    hour: 20,
    kind: 'prompt',
    promptId: 6,
    paper: 'plain',
    lines: [
      'Curd rice with too much pickle. It tastes like the last day of school, on the kitchen floor, with the fan on full.',
    ],
  },
  {
    daysAgo: 48,
    hour: 21,
    kind: 'prompt',
    promptId: 14,
    paper: 'kraft',
    lines: [
      'I went to the bank alone, was sent to three counters, and came out with the account fixed. Nobody at home knows I rehearsed it in the auto.',
    ],
  },
  {
    daysAgo: 25,
    hour: 22,
    kind: 'prompt',
    promptId: 37,
    paper: 'dotted',
    font: 'neat',
    isFavorite: true,
    lines: [
      'Dear Meera, you know more than it feels like right now. Hall ticket is in the blue folder. Close the book and go to sleep.',
    ],
  },
  {
    daysAgo: 6,
    hour: 17,
    kind: 'prompt',
    promptId: 17,
    paper: 'lined',
    lines: [
      'That I can fix a table fan. That I notice when someone goes quiet. That I explained Fourier series to Kabir with two spoons and he finally got it.',
    ],
  },
];

export function listJournalEntries(): HistoryRecord[] {
  return [...FREE_ROWS, ...PROMPT_ROWS].map(({ daysAgo, hour, lines, ...overrides }) => ({
    type: 'journal_entry',
    daysAgo,
    hour,
    data: createJournalEntry(lines.join('\n'), overrides),
  }));
}
