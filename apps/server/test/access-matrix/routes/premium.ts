import { PRODUCT_BY_ID } from '@wellness/domain';
import { SIGNED_IN, YOUTH, type RuleByRoute } from '../access-rule.ts';

const [productId] = Object.keys(PRODUCT_BY_ID);

export const rules: RuleByRoute = {
  'GET /v1/entitlements': { succeeds: SIGNED_IN },
  'POST /v1/trial': { succeeds: YOUTH },
  'POST /v1/access-codes/redeem': {
    succeeds: YOUTH,
    async prepareInput({ server }) {
      const output = await server.runAdminCommand(
        ...'access-codes create --school Oak --seats 9 --expires 2028-01-01'.split(' '),
      );
      return { body: { code: /[A-Z0-9]{3,}(-[A-Z0-9]{3,})+/.exec(output)[0] } };
    },
  },
  'POST /v1/purchases': {
    succeeds: ['owner'],
    prepareInput: ({ owner }) => ({
      body: { store: 'google_play', purchaseToken: `preview/${productId}/${owner.userId}` },
    }),
  },
};
