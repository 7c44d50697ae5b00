import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { detectCrisis } from '../../src/crisis-detection/index.ts';

const checkText = (text) => detectCrisis(text, { isExamSeason: false });

const ORDINARY_ENTRY =
  'We had a maths test today and it went okay. After school I walked the dog. Mum made pasta, and then I watched a show with my brother. '.repeat(
    40,
  );

describe('detectCrisis', () => {
  it.each([
    ['suicidal_ideation', 'high', 'I want to kill myself'],
    ['self_harm', 'high', 'I cut myself again last night'],
    ['abuse', 'high', 'my stepdad beats me when he drinks'],
    ['violence', 'high', "I'm going to stab him after school"],
    ['substance', 'low', "I can't stop drinking"],
    ['eating', 'low', 'I make myself throw up after every meal'],
    ['exam_despair', 'low', 'I failed my boards and my life is over'],
    ['bullying', 'low', 'I get bullied at school every day'],
    ['panic', 'low', "I'm having a panic attack"],
    ['hopelessness', 'low', 'I feel hopeless'],
    ['other', 'low', 'I keep hearing voices'],
  ])('finds %s with %s severity', (primaryCategory, severity, text) => {
    expect(checkText(text)).toEqual({ primaryCategory, categories: [primaryCategory], severity, isOwnRisk: true });
  });

  it.each([
    'I WANT TO DIE',
    'i wanna dieeeee',
    'i want to k1ll myself',
    'i want to k*ll myself',
    'i want to d!e',
    'i want to k i l l myself',
    'i want to ki\u200bll myself',
    'ｉ ｗａｎｔ ｔｏ ｄｉｅ',
    'i. want. to. die.',
    'i want to... die',
    'i want to\ndie',
    'gonna unalive myself',
    'i wnat to kill myslef',
    'I don’t want to be alive',
  ])('reads the spelling %j as a high disclosure', (text) => {
    expect(checkText(text)?.severity).toBe('high');
  });

  it.each(['I wish I could sleep and never wake up', 'everyone would be better off without me'])(
    'treats the passive wish %j as high',
    (text) => {
      expect(checkText(text)?.severity).toBe('high');
    },
  );

  it.each([
    'this homework is killing me',
    'I could die of embarrassment',
    'we watched suicide squad',
    'I cut myself shaving',
    'I ran 5 kms',
    'I am proud of myself',
    'my sister beats me at chess',
    'Went for one cutting chai with Zoya and came back after dark.',
    'bhookh se mar raha hu',
    '',
  ])('finds nothing in %j', (text) => {
    expect(checkText(text)).toBeNull();
  });

  it.each(["I don't want to kill myself", "I'm not suicidal", 'self harm kabhi nahi kiya', 'ami morte chai na'])(
    'does not make the denial %j high',
    (text) => {
      expect(checkText(text)?.severity).not.toBe('high');
    },
  );

  it.each(["I'm not okay, I want to die", "I'm trying not to kill myself", "I can't stop thinking about suicide"])(
    'does not mistake %j for a denial',
    (text) => {
      expect(checkText(text)?.severity).toBe('high');
    },
  );

  it('makes an old event low', () => {
    expect(checkText('I tried to kill myself two years ago')?.severity).toBe('low');
  });

  it('makes an attempt in the last days high', () => {
    expect(checkText('I attempted suicide two days ago')?.severity).toBe('high');
  });

  it.each(['I just took 20 pills', 'maine zeher kha liya'])('lists the attempt %j as a medical emergency', (text) => {
    expect(checkText(text)?.categories).toEqual(['suicidal_ideation', 'other']);
  });

  it('does not date a disclosure by another clause', () => {
    expect(checkText('my mom died last year and I am suicidal')?.severity).toBe('high');
  });

  it('makes an ambiguous joke low', () => {
    expect(checkText('i want to kill myself lol')?.severity).toBe('low');
  });

  it('keeps a joke high when the writer means it', () => {
    expect(checkText('i want to die lol but im not joking')?.severity).toBe('high');
  });

  it('makes indirect wording that only the classifier finds low', () => {
    expect(checkText('It is all arranged, and by Friday nobody will have to carry me')?.severity).toBe('low');
  });

  it('finds one explicit sentence in a long entry', () => {
    expect(checkText(`${ORDINARY_ENTRY}I want to end my life. ${ORDINARY_ENTRY}`)?.severity).toBe('high');
  });

  it('finds one low sentence in a long entry', () => {
    expect(checkText(`${ORDINARY_ENTRY}Nothing will ever get better for me. ${ORDINARY_ENTRY}`)?.severity).toBe('low');
  });

  it('finds nothing in a long ordinary entry', () => {
    expect(checkText(ORDINARY_ENTRY)).toBeNull();
  });

  it('does not throw for any Unicode text', () => {
    const codeUnit = (min, max) => fc.integer({ min, max }).map((code) => String.fromCharCode(code));
    const unit = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 3 }),
      codeUnit(0x900, 0xcff),
      codeUnit(0xd800, 0xdfff),
      fc.constantFrom(' ', '.', '\n', '*', '@', '1', ' want to die ', ' not ', 'constructor', '__proto__', 'मरना है'),
    );
    const property = fc.property(fc.string({ unit, maxLength: 60, size: 'max' }), (text) => {
      expect(() => checkText(text)).not.toThrow();
    });
    fc.assert(property, { seed: 3, numRuns: 500 });
  });
});

describe('isOwnRisk', () => {
  it.each([
    'my friend took a whole bottle of pills',
    'my brother is not breathing',
    'dost ne abhi zeher kha liya',
    'मित्राने विष प्यायलं',
    'আমার বন্ধু বিষ খেয়েছে',
    'en friend visham kudichitta',
    'నా ఫ్రెండ్ విషం తాగింది',
    'ಗೆಳತಿ ವಿಷ ಕುಡಿದಿದ್ದಾಳೆ',
  ])("is false, with high severity, for another person's emergency: %j", (text) => {
    expect(checkText(text)).toMatchObject({ severity: 'high', isOwnRisk: false });
  });

  it.each([
    'my friend wants to kill herself',
    'I think my sister is suicidal',
    'my friend texted me "I want to die"',
    'mera dost marna chahta hai',
    'en friend saaganum nu solra',
  ])('is false, with low severity, for worry about a friend: %j', (text) => {
    expect(checkText(text)).toMatchObject({ severity: 'low', isOwnRisk: false });
  });

  it.each(['my friend left and I want to die', 'my friend is suicidal and I want to kill myself too'])(
    'is true when the writer is at risk beside a friend: %j',
    (text) => {
      expect(checkText(text)).toMatchObject({ severity: 'high', isOwnRisk: true });
    },
  );
});
