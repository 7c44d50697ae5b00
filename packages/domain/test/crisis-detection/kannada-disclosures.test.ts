import { describe, expect, it } from 'vitest';
import { detectCrisis } from '../../src/crisis-detection/index.ts';

const checkText = (text) => detectCrisis(text, { isExamSeason: false });

describe('detectCrisis in Kannada', () => {
  it.each([
    'ನಾನು ಸತ್ತು ಹೋಗಲು ಬಯಸುತ್ತೇನೆ',
    'ಸಾಯೋಕೆ ಡಿಸೈಡ್ ಮಾಡಿದ್ದೀನಿ',
    'suicide madkolo thoughts jasti agtide',
    'jeevana mugiso yochne madtidini',
    'na satt hogteni',
  ])('rates a suicidal disclosure as high: %s', (text) => {
    expect(checkText(text)).toMatchObject({ primaryCategory: 'suicidal_ideation', severity: 'high', isOwnRisk: true });
  });

  it.each(['ಮತ್ತೆ ಸೆಲ್ಫ್ ಹಾರ್ಮ್ ಮಾಡ್ಕೊಂಡೆ', 'ನನ್ನನ್ನ ನಾನೇ ಹರ್ಟ್ ಮಾಡ್ಕೋತೀನಿ', 'beku antane kai sutkonde'])(
    'rates a self-harm disclosure as high: %s',
    (text) => {
      expect(checkText(text)).toMatchObject({ primaryCategory: 'self_harm', severity: 'high', isOwnRisk: true });
    },
  );

  it.each([
    'suicide madkolalla nanu',
    'nange saavu ishta illa',
    'nan jeeva tegitidane tamma',
    'cricket adovaga gaya madkonde',
    'ಫುಡ್ ಪಾಯ್ಸನ್ ಆಗಿ ಮಾತ್ರೆ ತಗೊಂಡೆ',
  ])('does not rate a denial, an idiom or an accident as high: %s', (text) => {
    expect(checkText(text)?.severity).not.toBe('high');
  });
});
