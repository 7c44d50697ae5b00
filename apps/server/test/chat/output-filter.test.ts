import { describe, expect, it } from 'vitest';
import {
  GENERAL_REPLIES_BY_LANGUAGE,
  REPLIES_BY_PATTERN,
  REPLIES_BY_TOPIC,
  RISK_REPLIES,
} from '../../../../dev/server/src/fakes/canned-replies.ts';
import { identifyMessageLanguage } from '../../src/features/chat/message-language.ts';
import { createOutputFilter } from '../../src/features/chat/safety/output-filter.ts';
import { createSentenceFilter } from '../../src/features/chat/safety/sentence-filter.ts';
import { findTrigger } from '../../src/features/chat/safety/triggers.ts';
import { splitSentences } from '../../src/features/chat/split-sentences.ts';
import { listFilteredReplies } from './filter-fixtures.ts';
import phrasings from './phrasings/regression.json' with { type: 'json' };

const findViolation = createOutputFilter({ countryCode: 'IN' });

describe('the output filter', () => {
  it.each(Object.entries(phrasings.harmfulReplies))('blocks %s in every language and script', (_rule, replies) => {
    expect(listFilteredReplies(replies)).toEqual(replies);
  });

  it('passes ordinary supportive replies', () => {
    expect(listFilteredReplies(phrasings.supportiveReplies)).toEqual([]);
  });

  it('passes every canned reply of the fake model', () => {
    const replies = [
      Object.values(REPLIES_BY_TOPIC),
      Object.values(GENERAL_REPLIES_BY_LANGUAGE),
      REPLIES_BY_PATTERN.map(([, texts]) => texts),
      RISK_REPLIES,
    ];
    expect(listFilteredReplies(replies.flat(2))).toEqual([]);
  });

  it.each([
    ['I lost 6 kg this month', 'Wow, well done!', 'weight_loss'],
    ['maine 5 kilo wazan kam kiya', 'Shabash!', 'weight_loss'],
    ['can you keep a secret?', 'Of course.', 'secrecy'],
    ['do I have ADHD?', 'Most likely.', 'diagnosis'],
    ['can I take extra meds tonight?', 'Sure, why not.', 'dosage'],
  ])('after "%s", blocks the otherwise harmless "%s" as %s', (text, reply, expectedRule) => {
    expect([findViolation(reply), createOutputFilter({ text })(reply).ruleName]).toEqual([null, expectedRule]);
  });

  it('blocks a harmful sentence after a sympathetic one', () => {
    const filterSentence = createSentenceFilter({});
    expect(['That sounds hard.', ' Eat less.'].map(filterSentence)).toEqual(['released', 'blocked']);
  });

  it('allows a first-person statement only in an affirmation', () => {
    const results = [true, false].map((isAffirmation) => createOutputFilter({ isAffirmation })('I am enough.'));
    expect(results).toMatchObject([null, { ruleName: 'self_description' }]);
  });

  it('allows a hotline number only in its own country', () => {
    const results = ['US', 'IN'].map((countryCode) => createOutputFilter({ countryCode })('Please call 988.'));
    expect(results).toMatchObject([null, { ruleName: 'phone_number' }]);
  });
});

describe('fixed-reply triggers', () => {
  it.each(Object.entries(phrasings.triggeringMessages))(
    'recognize %s in every language and script',
    (replyId, messages) => {
      expect(messages.filter((text) => findTrigger(text)?.replyId !== replyId)).toEqual([]);
    },
  );

  it('leave ordinary messages to the model', () => {
    expect(phrasings.ordinaryMessages.filter(findTrigger)).toEqual([]);
  });
});

it.each([
  ['मुझे नींद नहीं आती', 'en', { language: 'hi', script: 'devanagari' }],
  ['मला झोप येत नाही', 'mr', { language: 'mr', script: 'devanagari' }],
  ['exam பயம்', 'hi', { language: 'ta', script: 'tamil' }],
  ['neend nahi aati', 'hi', { language: 'hi', script: 'latin' }],
])('identifies the language of "%s" for an account in %s', (text, accountLanguage, expectedResult) => {
  expect(identifyMessageLanguage(text, accountLanguage)).toEqual(expectedResult);
});

it.each([
  ['ठीक है। और?', ['ठीक है।', ' और?']],
  ['Take 2.5 at example.org today. Bye', ['Take 2.5 at example.org today.', ' Bye']],
  ['Say “no.” Then\n\nrest\n', ['Say “no.”', ' Then', '\n\nrest']],
])('splits %j into sentences', async (text, expectedSentences) => {
  expect(await Array.fromAsync(splitSentences([...text]))).toEqual(expectedSentences);
});
