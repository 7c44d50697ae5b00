import { randomUUID } from 'node:crypto';
import { generatePhoneNumber } from '../../contacts/alert-samples.ts';
import { YOUTH, type RuleByRoute } from '../access-rule.ts';

const contact = { name: 'Amma', phoneNumber: generatePhoneNumber(), language: 'en', autoNotify: false };

export const rules: RuleByRoute = {
  'GET /v1/contacts': { succeeds: YOUTH },
  'PUT /v1/contacts/:contactId': {
    succeeds: YOUTH,
    needsNewScenario: true,
    prepareInput: ({ contactId }) => ({ params: { contactId }, body: contact }),
  },
  'DELETE /v1/contacts/:contactId': {
    succeeds: YOUTH,
    async prepareInput({ owner }) {
      const params = { contactId: randomUUID() };
      await owner.request('PUT /v1/contacts/:contactId', { params, body: contact });
      return { params };
    },
  },
  'POST /v1/contacts/confirm': { succeeds: YOUTH },
  'GET /v1/alerts': { succeeds: YOUTH },
  'POST /v1/alerts/send-now': {
    succeeds: ['owner'],
    prepareInput: ({ alertId }) => ({ body: { alertIds: [alertId] } }),
  },
  'POST /v1/alerts/cancel': { succeeds: YOUTH },
  'POST /v1/alerts': {
    succeeds: ['owner'],
    prepareInput: ({ contactId }) => ({ body: { id: randomUUID(), contactId } }),
  },
  // Only the SMS provider can sign this request.
  'POST /v1/sms-status/:alertId': {
    succeeds: [],
    prepareInput: ({ alertId }) => ({ params: { alertId }, body: { MessageStatus: 'failed' } }),
  },
};
