import { SIGNED_IN, type RuleByRoute } from '../access-rule.ts';

export const rules: RuleByRoute = {
  'GET /v1/notifications': { succeeds: SIGNED_IN },
  'POST /v1/notifications/read': {
    succeeds: SIGNED_IN,
    async prepareInput({ owner }) {
      const { items } = await owner.request('GET /v1/notifications');
      return { body: { itemIds: items.map(({ id }) => id) } };
    },
  },
};
