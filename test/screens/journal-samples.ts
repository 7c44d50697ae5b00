import { createCheckIn } from '../../packages/domain/src/index.ts';
import { createEntryInput } from '../support/journal.ts';

function createSpan(text, ...marks) {
  return { type: 'text', text, marks: marks.map((type) => ({ type })) };
}

function createParagraph(...spans) {
  return { type: 'paragraph', content: spans.map((span) => (typeof span === 'string' ? createSpan(span) : span)) };
}

function createList(type, ...texts) {
  return { type, content: texts.map((text) => ({ type: 'listItem', content: [createParagraph(text)] })) };
}

function createCheckInInput(time, mood, tags, note, localDate = '2027-01-06') {
  const createdAt = `${localDate}T${time}:00+05:30`;
  return { type: 'check_in', localDate, createdAt, data: createCheckIn({ mood, tags, note }) };
}

export const FORMATTED_ENTRY = createEntryInput('walk', '2027-01-07', '', {
  isFavorite: true,
  body: {
    type: 'doc',
    content: [
      createParagraph(
        'Took the long way back from tuition. The whole sky went orange and for ten minutes I ',
        createSpan('forgot about boards.', 'highlight'),
        ' Riya made me laugh ',
        createSpan('so hard', 'bold'),
        ' I dropped my samosa.',
      ),
      createParagraph(),
      createParagraph(createSpan('Best bits of today', 'underline')),
      createList('bulletList', 'The dog outside the library', 'Optics finally made sense, on the fourth try'),
      createParagraph(createSpan('Tomorrow, maybe', 'italic')),
      createList('orderedList', 'Call Nani', 'One chapter, not five'),
      createParagraph(),
      createParagraph('Note to self: take the long way.'),
    ],
  },
});

export const CHECK_INS = [
  createCheckInInput('07:50', 'anxious', ['exams', 'sleep'], 'Chemistry mock at ten. Stomach in knots.'),
  createCheckInInput('14:15', 'okay', [], ''),
  createCheckInInput('21:30', 'grateful', ['family'], 'Amma made rasam and didn’t ask about marks once.'),
];

export const SUPPORTER_NOTE = createEntryInput(
  'note',
  '2027-01-05',
  'You explained optics to me three times and never once sighed. Whatever happens on Monday, chai is on me.',
  { kind: 'supporter', supporterName: 'Riya', paper: 'kraft', font: 'neat' },
);

export const ENTRY_BY_PAPER = {
  dotted: createEntryInput(
    'dotted',
    '2027-01-04',
    'Honestly? Paint again. I haven’t touched my watercolours since July. I’d sit by the window with no timer on and make something really, really bad.',
    { kind: 'prompt', promptId: 12, paper: 'dotted', font: 'neat' },
  ),
  plain: createEntryInput(
    'plain',
    '2026-12-28',
    'Power cut all evening, so we played antakshari by torchlight. Appa only knows three songs and sang them all twice.',
    { paper: 'plain', font: 'pen' },
  ),
  kraft: createEntryInput(
    'kraft',
    '2027-01-08',
    'Slept well for the first time this week. Left the phone in the kitchen and the world did not end.',
    { paper: 'kraft', font: 'marker' },
  ),
};

export const TEXT_BY_SCRIPT = {
  devanagari: 'आज शाम आसमान पूरा नारंगी हो गया था। दस मिनट के लिए मैं परीक्षा की चिंता भूल गई। माँ ने गरम चाय बनाई।',
  tamil: 'இன்று மாலை வானம் மிகவும் அழகாக இருந்தது. பத்து நிமிடம் தேர்வை மறந்துவிட்டேன். அம்மா சூடான தேநீர் கொடுத்தார்.',
  telugu: 'ఈరోజు సాయంత్రం ఆకాశం చాలా అందంగా ఉంది. పది నిమిషాలు పరీక్షల గురించి మర్చిపోయాను. అమ్మ వేడి టీ ఇచ్చింది.',
  kannada: 'ಇಂದು ಸಂಜೆ ಆಕಾಶ ತುಂಬಾ ಸುಂದರವಾಗಿತ್ತು. ಹತ್ತು ನಿಮಿಷ ಪರೀಕ್ಷೆಯನ್ನು ಮರೆತುಬಿಟ್ಟೆ. ಅಮ್ಮ ಬಿಸಿ ಚಹಾ ಕೊಟ್ಟರು.',
  bengali: 'আজ সন্ধ্যায় আকাশটা পুরো কমলা হয়ে গিয়েছিল। দশ মিনিটের জন্য পরীক্ষার কথা ভুলে গেলাম। মা গরম চা বানালেন।',
  mixed:
    'In our hostel, “how are you” is आप कैसे हैं in room one, எப்படி இருக்கீங்க in room two, ఎలా ఉన్నారు on the stairs, ಹೇಗಿದ್ದೀರಿ in the mess and কেমন আছ from the warden.\nThe answer is always “hungry”.',
};

export const SAMPLE_RECORDS = [
  createCheckInInput('18:30', 'calm', [], '', '2027-01-07'),
  FORMATTED_ENTRY,
  SUPPORTER_NOTE,
  ...CHECK_INS,
  ...Object.values(ENTRY_BY_PAPER),
];
