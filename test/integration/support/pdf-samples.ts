import {
  createCheckIn,
  createJournalEntry,
  encodeDrawing,
  MOODS,
  SAFETY_PLAN_SECTIONS,
} from '../../../packages/domain/src/index.ts';

/** Each has conjuncts and vowel signs. */
export const TEXT_BY_LANGUAGE = {
  en: 'Took the long way back from tuition. The whole sky went orange, and for ten minutes I forgot about exams.',
  hi: 'आज परीक्षा के बाद दोस्तों के साथ चाय पी। मुश्किल दिन था, फिर भी श्रेया की बातों से हिम्मत मिली।',
  ta: 'இன்று தேர்வுக்குப் பிறகு நண்பர்களோடு பேசினேன். கொஞ்சம் மகிழ்ச்சியாக இருந்தது.',
  te: 'ఈ రోజు పరీక్ష తర్వాత స్నేహితులతో మాట్లాడాను. మనసు కొంచెం ప్రశాంతంగా అనిపించింది.',
  kn: 'ಇಂದು ಪರೀಕ್ಷೆಯ ನಂತರ ಸ್ನೇಹಿತರೊಂದಿಗೆ ಮಾತನಾಡಿದೆ. ಮನಸ್ಸಿಗೆ ಸ್ವಲ್ಪ ನೆಮ್ಮದಿ ಸಿಕ್ಕಿತು.',
  bn: 'আজ পরীক্ষার পরে বন্ধুদের সঙ্গে বৃষ্টিতে ভিজলাম। মনটা একটু শান্ত হলো।',
  mr: 'आज परीक्षेनंतर मैत्रिणींशी गप्पा मारल्या. संध्याकाळी वाऱ्यावर बसून मन हलकं झालं.',
};

const KITE_OUTLINES = [
  [
    [80, 10],
    [125, 60],
    [70, 130],
    [30, 55],
    [80, 10],
  ],
  [
    [80, 10],
    [70, 130],
    [55, 160],
    [75, 180],
    [45, 205],
  ],
  [
    [30, 55],
    [125, 60],
  ],
];

function createStroke(corners) {
  const points = corners.slice(1).flatMap(([x, y], index) => {
    const [startX, startY] = corners[index];
    return Array.from({ length: 13 }, (_, step) => [
      startX + ((x - startX) * step) / 12,
      startY + ((y - startY) * step) / 12,
    ]);
  });
  return { tool: 'pen', color: '#C94A2C', width: 3, points };
}

function createFormattedBody() {
  const createParagraph = (...content) => ({ type: 'paragraph', content });
  const createText = (text, mark) => ({ type: 'text', text, marks: mark && [{ type: mark }] });
  const items = ['Find the watercolours', 'Ask Riya to come'].map((text) => ({
    type: 'listItem',
    content: [createParagraph(createText(text))],
  }));
  const spans = [
    createText('Honestly? ', 'italic'),
    createText('Paint again', 'highlight'),
    createText(', with '),
    createText('no timer on', 'underline'),
    createText('. Really.', 'bold'),
  ];
  return { type: 'doc', content: [createParagraph(...spans), { type: 'orderedList', content: items }] };
}

export function createJournalSample(photos) {
  const { en, hi, ta, te, kn, bn, mr } = TEXT_BY_LANGUAGE;
  const attachments = [
    { id: 'photo-0', kind: 'photo', caption: 'the walk home' },
    { id: 'drawing', kind: 'drawing' },
    { id: 'voice', kind: 'voice', durationMs: 42_000, waveform: [20, 60, 90, 40, 70, 30, 80, 50, 20, 60, 30, 10] },
  ];
  const contents = [
    createJournalEntry(`${en} 🪁🌅`, { attachments, isFavorite: true }),
    createCheckIn({ mood: 'calm', tags: ['friends'], note: 'Chai with दीदी and அம்மா 👩🏽‍🤝‍👩🏾 🇮🇳' }),
    createJournalEntry('', { promptId: 12, paper: 'dotted', font: 'marker', body: createFormattedBody() }),
    createJournalEntry(`${hi}\n${mr} 🙏🏽`),
    createJournalEntry(`${ta}\n${bn} 🌧️`, { paper: 'plain' }),
    createJournalEntry(`${te}\n${kn}`, {
      paper: 'kraft',
      attachments: [{ id: 'photo-1', kind: 'photo', caption: 'ನಮ್ಮ ಊರು' }],
    }),
    createCheckIn({ mood: 'anxious', tags: ['exams', 'sleep'], note: '' }),
    createJournalEntry('Whatever happens on Monday, chai is on me.', {
      supporterName: 'Riya',
      paper: 'kraft',
      font: 'neat',
    }),
    createJournalEntry(`${en} `.repeat(16), { font: 'pen' }),
  ];
  const records = contents.map((data, index) => ({
    id: `record-${index}`,
    type: 'moodEntry' in data ? 'check_in' : 'journal_entry',
    localDate: `2026-11-0${index + 1}`,
    createdAt: `2026-11-0${index + 1}T13:10:00.000Z`,
    data,
  }));
  const files = [
    ['drawing', encodeDrawing(KITE_OUTLINES.map(createStroke))],
    ...photos.map((bytes, index) => [`photo-${index}`, bytes]),
  ];
  return { range: { from: '2026-11-01', to: '2026-11-09' }, records, bytesByAttachmentId: new Map(files) };
}

export function createSummarySample(text, { toolCount, planItemCount, message }) {
  const tools = [
    ['phq9', 'PHQ-9', 16, 'moderately_severe'],
    ['gad7', 'GAD-7', 9, 'mild'],
    ['pss10', 'PSS-10', 22, 'moderate'],
    ['who5', 'WHO-5', 56, 'adequate'],
    ['cssrs', 'C-SSRS', null, 'none'],
  ];
  const dates = ['2026-09-02', '2026-09-28', '2026-10-14', '2026-11-03'];
  return {
    today: '2026-11-03',
    name: 'Meera',
    message,
    checkIns: {
      range: { from: '2026-10-05', to: '2026-11-03' },
      moods: [...MOODS, ...MOODS.slice(3, 7), ...Array(5).fill('anxious')],
    },
    screenings: tools.slice(0, toolCount).map(([tool, instrumentName, score, band]) => ({
      tool,
      instrumentName,
      results: dates.map((localDate) => ({ localDate, data: { score, band } })),
    })),
    safetyPlan: Object.fromEntries(SAFETY_PLAN_SECTIONS.map((name) => [name, Array(planItemCount).fill({ text })])),
  };
}
