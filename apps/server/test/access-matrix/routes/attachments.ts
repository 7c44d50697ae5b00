import { SIGNED_IN, type RuleByRoute } from '../access-rule.ts';
import { BINARY_HEADERS, createJpeg } from '../scenario.ts';

export const rules: RuleByRoute = {
  'GET /v1/attachments/missing': { succeeds: SIGNED_IN },
  'GET /v1/attachments/:attachmentId': {
    succeeds: ['owner'],
    prepareInput: ({ attachmentId, owner }) => ({ params: { attachmentId }, query: { authorId: owner.userId } }),
  },
  'PUT /v1/attachments/:attachmentId': {
    succeeds: ['owner'],
    prepareInput: ({ attachmentId }) => ({
      params: { attachmentId },
      headers: BINARY_HEADERS,
      body: createJpeg('other'),
    }),
  },
};
