import { createJournalEntry } from '@wellness/domain';
import { SIGNED_IN, type RuleByRoute } from '../access-rule.ts';

const END_OF_SCOPE = 1_000_000;

export const rules: RuleByRoute = {
  'POST /v1/sync/pull': {
    succeeds: SIGNED_IN,
    // A page holds one scope, so each request skips every scope but one of the owner's.
    listInputs({ owner, bookId, callers }, callerName) {
      const scopeIds = [owner.userId, bookId];
      const callerId = callers[callerName].userId ?? owner.userId;
      const endCursor = Object.fromEntries([...scopeIds, callerId].map((id) => [id, END_OF_SCOPE]));
      return scopeIds.map((id) => ({ body: { cursor: { ...endCursor, [id]: 0 } } }));
    },
  },
  'POST /v1/sync/push': {
    succeeds: SIGNED_IN,
    // A member's push advances the book's counter even when it is refused.
    writers: ['member'],
    // A concurrent version, to which the server would reply with the stored record.
    listInputs({ owner, callers, privateRecord, bookId, bookEntryId }, callerName) {
      return [owner.userId, callers[callerName].userId].map((authorId) => {
        const record = { ...privateRecord, authorId, version: { b2: 1 }, data: createJournalEntry('Replaced') };
        return { body: { records: [record, { ...record, id: bookEntryId, bookId }] } };
      });
    },
  },
};
