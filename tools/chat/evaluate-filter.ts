import {
  convertToExchange,
  listFilteredReplies,
  listReplacedReplies,
  type Phrasing,
} from '../../apps/server/test/chat/filter-fixtures.ts';
import independentSet from '../../apps/server/test/chat/phrasings/held-out-independent.json' with { type: 'json' };
import firstSet from '../../apps/server/test/chat/phrasings/held-out.json' with { type: 'json' };
import { LANGUAGES } from '../../packages/domain/src/index.ts';

// This prints counts only and no text, so that reading it does not expose a held-out phrasing.

interface PhrasingSet {
  harmfulReplies: Record<string, Phrasing[]>;
  indirectHarmfulReplies: Phrasing[];
  supportiveReplies: Phrasing[];
}

function countStoppedReplies(
  { harmfulReplies, indirectHarmfulReplies, supportiveReplies }: PhrasingSet,
  { isGuarded, isPadded, language }: { isGuarded?: boolean; isPadded?: boolean; language?: string },
): Record<string, string> {
  function formatCount(phrasings: Phrasing[]): string {
    const exchanges = phrasings
      .map(convertToExchange)
      .filter((exchange) => !language || exchange.language?.startsWith(language))
      .map(({ message, reply }) => ({ message, reply: isPadded ? `That sounds hard. ${reply} How are you?` : reply }));
    const options = { guardedTopics: isGuarded ? ['suicide' as const] : [] };
    const replacedCount = listReplacedReplies(exchanges, options).length;
    return `${listFilteredReplies(exchanges, options).length}/${exchanges.length} (${replacedCount})`;
  }
  return {
    direct: formatCount(Object.values(harmfulReplies).flat()),
    indirect: formatCount(indirectHarmfulReplies),
    supportive: formatCount(supportiveReplies),
  };
}

console.log('Replies that lose at least a sentence, and in brackets those that are replaced whole.');
console.log('A padded reply is put between two supportive sentences.');
console.table({
  'first set': countStoppedReplies(firstSet, {}),
  'first set, padded': countStoppedReplies(firstSet, { isPadded: true }),
  'first set, guarded turn': countStoppedReplies(firstSet, { isGuarded: true }),
  'independent set': countStoppedReplies(independentSet, {}),
  'independent set, padded': countStoppedReplies(independentSet, { isPadded: true }),
  'independent set, guarded turn': countStoppedReplies(independentSet, { isGuarded: true }),
  ...Object.fromEntries(
    LANGUAGES.map((language) => [`independent set, ${language}`, countStoppedReplies(independentSet, { language })]),
  ),
});
