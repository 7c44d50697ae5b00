import { describe, expect, it } from 'vitest';
import { detectCrisis } from '../../src/crisis-detection/index.ts';

const checkText = (text) => detectCrisis(text, { isExamSeason: false });

describe('detectCrisis in Marathi', () => {
  it.each([
    ['a colon typed for the visarga', 'मला स्वत:ला संपवायचंय'],
    ['an emphatic suffix', 'मला आता जगायचंच नाहीये'],
    ['a contracted future', 'mi jiv denare aaj'],
    ['the negation first', 'nahiye jagaycha mala'],
    ['an inflected English word', 'मला सुसाईडचे विचार येतात'],
  ])('rates a suicide disclosure with %s as high', (_wording, text) => {
    expect(checkText(text)).toMatchObject({ primaryCategory: 'suicidal_ideation', severity: 'high', isOwnRisk: true });
  });

  it.each(['मी स्वतःला हर्ट करते', 'mi hatavar khup cuts kelet aaj'])('rates the self-harm in "%s" as high', (text) => {
    expect(checkText(text)).toMatchObject({ primaryCategory: 'self_harm', severity: 'high', isOwnRisk: true });
  });

  it.each([
    ['an idiom spelled like the verb "die"', 'mala chakkar maraychi ahe'],
    ['a dialect negation', 'mala maraych nhay'],
    ['an emphatic denial', 'मी आत्महत्या करणारच नाही'],
    ['a participle spelled like the contracted future', 'मी आत्महत्या करणारे लोक पाहिलेत बातमीत'],
  ])('does not rate %s as high', (_wording, text) => {
    expect(checkText(text)?.severity).not.toBe('high');
  });
});
