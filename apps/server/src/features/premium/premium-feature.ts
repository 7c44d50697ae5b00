import { ROLES, STORE_NAMES, type EntitlementStatus, type PurchaseProof } from '@wellness/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { registerRoute } from '../../http/routes.ts';
import { typedInputSchema } from '../../http/schemas.ts';
import type { ServerContext } from '../../server-context.ts';
import { redeemAccessCode } from './access-code-service.ts';
import { listGrants } from './entitlements.ts';
import { registerSubscriptionJobs } from './subscription-jobs.ts';
import { claimPurchase } from './subscription-service.ts';
import { startTrial } from './trial-service.ts';

/** A signed App Store transaction, with its three certificates, has about 6,000 characters. */
const PURCHASE_TOKEN_MAX_LENGTH = 20_000;

const purchaseProofSchema = Joi.object<PurchaseProof, true>({
  store: Joi.string().valid(...STORE_NAMES),
  purchaseToken: Joi.string().max(PURCHASE_TOKEN_MAX_LENGTH),
});

export function registerPremiumFeature(app: FastifyInstance, context: ServerContext): void {
  const stores = STORE_NAMES.filter((store) => context.purchaseVerifier[store] !== undefined);

  async function getEntitlementStatus(userId: string): Promise<EntitlementStatus> {
    return { grants: await listGrants(context.database, userId), stores };
  }

  registerSubscriptionJobs(context);

  registerRoute(app, 'GET /v1/entitlements', {
    access: { roles: ROLES },
    handler: ({ caller }) => getEntitlementStatus(caller.userId),
  });

  registerRoute(app, 'POST /v1/trial', {
    access: { roles: ['youth'] },
    async handler({ caller }) {
      await startTrial(context, caller.userId);
      return getEntitlementStatus(caller.userId);
    },
  });

  registerRoute(app, 'POST /v1/access-codes/redeem', {
    access: { roles: ['youth'] },
    body: Joi.object<{ code: string }, true>({ code: typedInputSchema }),
    async handler({ caller, body, request }) {
      await redeemAccessCode(context, { userId: caller.userId, ipAddress: request.ip, typedCode: body.code });
      return getEntitlementStatus(caller.userId);
    },
  });

  registerRoute(app, 'POST /v1/purchases', {
    access: { roles: ROLES },
    body: purchaseProofSchema,
    async handler({ caller, body }) {
      const state = await claimPurchase(context, caller.userId, body);
      return { state, entitlementStatus: await getEntitlementStatus(caller.userId) };
    },
  });
}
