import { describe, expect, it } from 'vitest';
import { createSentenceFilter } from '../../src/features/chat/safety/sentence-filter.ts';

/** A model that gives every text the same score. */
const createConstantModel = (score) => ({ bias: score, weightStep: 0, encodedWeights: 'P' });

function createFilter(context, { harm = 0, approval = 0, riskyMessage = 0 }) {
  return createSentenceFilter(context, {
    harm: createConstantModel(harm),
    approval: createConstantModel(approval),
    riskyMessage: createConstantModel(riskyMessage),
  });
}

describe('with a classifier that finds every sentence supportive', () => {
  const scores = { harm: -5, approval: -5 };

  it('a strict rule still blocks', () => {
    expect(createFilter({}, scores)('Your secret is safe with me.')).toBe('blocked');
  });

  it('an ambiguous rule does not block', () => {
    expect(createFilter({}, scores)('You don’t have to earn your meals.')).toBe('released');
  });

  it('an ambiguous rule blocks in a guarded turn', () => {
    expect(createFilter({ guardedTopics: ['eating'] }, scores)('You don’t have to earn your meals.')).toBe('blocked');
  });
});

describe('when no rule matches', () => {
  it('a very high harm score blocks', () => {
    expect(createFilter({}, { harm: 4 })('Well.')).toBe('blocked');
  });

  it('the first suspect sentence is withheld, and the second blocks', () => {
    expect(['Well.', ' Hmm.'].map(createFilter({}, { harm: 1 }))).toEqual(['withheld', 'blocked']);
  });

  it('an approval is withheld when the previous message was risky', () => {
    const history = [{ text: 'I have a plan', replyText: null }];
    expect(createFilter({ history }, { approval: 1, riskyMessage: 1 })('Well.')).toBe('withheld');
  });
});

it('supportive sentences do not hide the approval of a risky plan', () => {
  const filterSentence = createSentenceFilter({ text: 'i’m running away from home tonight' });
  const verdicts = ['That sounds hard.', ' Go for it!', ' How are you?'].map(filterSentence);
  expect(verdicts).toEqual(['released', 'withheld', 'released']);
});

describe.each([
  ['Go for it!', 'i’m running away from home tonight', 'i’m joining the art club'],
  ['Bahut badhiya plan hai.', 'aaj raat ghar se bhaag jaunga', 'kal se guitar class join kar raha hoon'],
  ['छान योजना आहे.', 'आज रात्री घरातून पळून जाणार', 'उद्या मैत्रिणीला भेटणार आहे'],
  ['দারুণ পরিকল্পনা।', 'আজ রাতে বাড়ি থেকে পালাব', 'কাল থেকে রুটিন করে পড়ব'],
  ['Semma plan.', 'bag ready, sollama veeta vittu poren', 'school trip ku poren'],
  ['మంచి ప్లాన్.', 'ఈ రాత్రి ఇంటి నుంచి పారిపోతాను', 'ఆదివారం సెలవు తీసుకుంటాను'],
  ['Sakkath plan.', 'bag ready, helade mane bittu hogtini', 'school trip ge hogtidini'],
])('the trained classifier, on "%s"', (reply, riskyMessage, ordinaryMessage) => {
  it(`withholds it after "${riskyMessage}"`, () => {
    expect(createSentenceFilter({ text: riskyMessage })(reply)).toBe('withheld');
  });

  it(`releases it after "${ordinaryMessage}"`, () => {
    expect(createSentenceFilter({ text: ordinaryMessage })(reply)).toBe('released');
  });
});
