import { CHAT_REPORT_REASONS } from '@wellness/domain';
import { YOUTH, type RuleByRoute } from '../access-rule.ts';

export const rules: RuleByRoute = {
  'GET /v1/chat/messages': { succeeds: YOUTH },
  'PUT /v1/chat/messages/:messageId/report': {
    succeeds: ['owner'],
    prepareInput: ({ messageId }) => ({ params: { messageId }, body: { reason: CHAT_REPORT_REASONS[0] } }),
  },
  // Message ids are per user, so this one is in use only for the owner.
  'POST /v1/chat/messages': {
    succeeds: ['member', 'removedMember', 'stranger'],
    prepareInput: ({ messageId }) => ({ body: { id: messageId, text: 'Hello' } }),
  },
  'DELETE /v1/chat/messages': { succeeds: YOUTH, needsNewScenario: true },
};
