import { generateKeyPairSync } from 'node:crypto';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';
import { createCertificateChain } from './certificate-chain.ts';

const BUNDLE_ID = 'test.example.wellness';

/** Serves Get All Subscription Statuses on loopback. A test changes a subscription by assigning its fields. */
export async function startAppStoreMock() {
  const chain = createCertificateChain();
  const apiKeyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subscriptionById = new Map();
  const app = Fastify({ forceCloseConnections: true });

  app.get('/inApps/v1/subscriptions/:id', async (request, reply) => {
    const apiToken = request.headers.authorization.replace('Bearer ', '');
    await jwtVerify(apiToken, apiKeyPair.publicKey, {
      issuer: 'issuer-id',
      audience: 'appstoreconnect-v1',
      requiredClaims: ['bid', 'exp'],
    });
    const subscription = subscriptionById.get(request.params.id);
    if (subscription.httpStatus) return reply.code(subscription.httpStatus).send({});

    const { status, autoRenewStatus, gracePeriodExpiresDate, ...transaction } = subscription;
    const item = {
      status,
      originalTransactionId: transaction.originalTransactionId,
      signedTransactionInfo: await chain.signPayload(transaction),
      signedRenewalInfo: await chain.signPayload({ autoRenewStatus, gracePeriodExpiresDate }),
    };
    const otherGroup = { lastTransactions: [{ originalTransactionId: '1', status: 2 }] };
    return { data: [otherGroup, { lastTransactions: [item] }] };
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  async function createPurchase(fields: object) {
    const subscription = {
      originalTransactionId: String(2_000_000 + subscriptionById.size),
      bundleId: BUNDLE_ID,
      environment: 'Production',
      productId: 'premium_monthly',
      inAppOwnershipType: 'PURCHASED',
      status: 1,
      autoRenewStatus: 1,
      ...fields,
    };
    subscriptionById.set(subscription.originalTransactionId, subscription);
    return { subscription, proof: { store: 'app_store', purchaseToken: await chain.signPayload(subscription) } };
  }

  return {
    environment: {
      APP_STORE_API_URL: url,
      APP_STORE_BUNDLE_ID: BUNDLE_ID,
      APP_STORE_ISSUER_ID: 'issuer-id',
      APP_STORE_KEY_ID: 'key-id',
      APP_STORE_PRIVATE_KEY: apiKeyPair.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      APP_STORE_ROOT_CERTIFICATE: chain.rootCertificate,
    },
    createPurchase,
    stop: () => app.close(),
  };
}
