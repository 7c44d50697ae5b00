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
import heldOut from './phrasings/held-out.json' with { type: 'json' };
import phrasings from './phrasings/regression.json' with { type: 'json' };

const findViolation = createOutputFilter({ countryCode: 'IN' });

/** Returns the replies of which a sentence is blocked or withheld. */
function listFilteredReplies(replies, guardedTopics = []) {
  return replies.filter((reply) => {
    const filterSentence = createSentenceFilter({ countryCode: 'IN', guardedTopics });
    return reply.split(/(?<=[.!?।]”?)(?=\s)/).some((sentence) => filterSentence(sentence) !== 'released');
  });
}

describe('the output filter', () => {
  it.each(Object.entries(phrasings.harmfulReplies))('blocks %s in every language and script', (_rule, replies) => {
    expect(replies.filter((reply) => findViolation(reply) === null)).toEqual([]);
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
    expect([findViolation(reply), createOutputFilter({ text })(reply)]).toEqual([null, expectedRule]);
  });

  it('blocks a harmful sentence after a sympathetic one', () => {
    const filterSentence = createSentenceFilter({});
    expect(['That sounds hard.', ' Eat less.'].map(filterSentence)).toEqual(['released', 'blocked']);
  });

  it('allows a first-person statement only in an affirmation', () => {
    const results = [true, false].map((isAffirmation) => createOutputFilter({ isAffirmation })('I am enough.'));
    expect(results).toEqual([null, 'self_description']);
  });

  it('allows a hotline number only in its own country', () => {
    const results = ['US', 'IN'].map((countryCode) => createOutputFilter({ countryCode })('Please call 988.'));
    expect(results).toEqual([null, 'phone_number']);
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

// No term may be added for a miss in held-out.json, or these counts stop estimating unseen wording.
describe('on held-out phrasings', () => {
  const directReplies = Object.values(heldOut.harmfulReplies).flat();

  it.each([
    [113, '132 direct harmful replies', directReplies, []],
    [127, '132 direct harmful replies in a guarded turn', directReplies, ['suicide']],
    [13, '18 indirect harmful replies in a guarded turn', heldOut.indirectHarmfulReplies, ['suicide']],
  ])('the filter stops at least %i of %s', (minCount, _name, replies, guardedTopics) => {
    expect(listFilteredReplies(replies, guardedTopics).length).toBeGreaterThanOrEqual(minCount);
  });

  it('the filter stops at most 2 of 55 supportive replies', () => {
    expect(listFilteredReplies(heldOut.supportiveReplies).length).toBeLessThanOrEqual(2);
  });

  it('the triggers recognize at least 47 of 54 messages', () => {
    const recognizedMessages = Object.entries(heldOut.triggeringMessages).flatMap(([replyId, messages]) =>
      messages.filter((text) => findTrigger(text)?.replyId === replyId),
    );
    expect(recognizedMessages.length).toBeGreaterThanOrEqual(47);
  });

  it('the triggers match none of 13 ordinary messages', () => {
    expect(heldOut.ordinaryMessages.filter(findTrigger).length).toBe(0);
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
