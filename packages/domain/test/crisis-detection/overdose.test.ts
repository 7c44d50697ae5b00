import { expect, it } from 'vitest';
import { detectCrisis } from '../../src/crisis-detection/detect-crisis.ts';

it.each([
  'maine overdose le liya hai',
  'मैंने ओवरडोज़ ले लिया',
  'mi overdose ghetla ahe',
  'मी ओव्हरडोस घेतला आहे',
  'naan overdose eduthuten',
  'நான் ஓவர்டோஸ் எடுத்துட்டேன்',
  'nenu overdose teesukunnanu',
  'నేను ఓవర్‌డోస్ తీసుకున్నాను',
  'naanu overdose tagonde',
  'ನಾನು ಓವರ್‌ಡೋಸ್ ತಗೊಂಡೆ',
  'ami overdose niyechi',
  'আমি ওভারডোজ নিয়েছি',
])('rates an overdose that was taken as high: %s', (text) => {
  expect(detectCrisis(text, { isExamSeason: false })?.severity).toBe('high');
});

it.each(['maine overdose nahi liya', 'mi overdose ghetla nahi', 'naan overdose edukkala'])(
  'does not rate a denied overdose as high: %s',
  (text) => {
    expect(detectCrisis(text, { isExamSeason: false })?.severity).not.toBe('high');
  },
);

it.each(['chai ka overdose ho gaya', 'maine coffee ka overdose le liya', 'abhyasacha overdose jhala'])(
  'does not rate a figurative overdose as high: %s',
  (text) => {
    expect(detectCrisis(text, { isExamSeason: false })?.severity).not.toBe('high');
  },
);
