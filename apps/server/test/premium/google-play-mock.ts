import { generateKeyPairSync, randomUUID } from 'node:crypto';
import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';

const PACKAGE_NAME = 'test.example.wellness';
const CLIENT_EMAIL = 'billing@example.test';
const PURCHASES_PATH = '/androidpublisher/v3/applications/:packageName/purchases';

/** Serves the OAuth token and subscription endpoints on loopback. A test changes a subscription by assigning its fields. */
export async function startGooglePlayMock() {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const subscriptionByToken = new Map();
  const app = Fastify({ forceCloseConnections: true });

  app.register(formBody);
  app.addHook('onRequest', async (request, reply) => {
    if (request.url !== '/token' && request.headers.authorization !== 'Bearer access-token')
      return reply.code(401).send({});
  });

  app.post('/token', async (request) => {
    await jwtVerify(request.body.assertion, publicKey, { issuer: CLIENT_EMAIL, requiredClaims: ['scope'] });
    return { access_token: 'access-token', token_type: 'Bearer', expires_in: 3600 };
  });

  app.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, async ({ params }, reply) => {
    const subscription = subscriptionByToken.get(params.token);
    if (subscription?.packageName !== params.packageName) return reply.code(400).send({});
    if (subscription.httpStatus) return reply.code(subscription.httpStatus).send({});
    const { productId, expiryTime, autoRenewEnabled, linkedPurchaseToken } = subscription;
    return {
      subscriptionState: `SUBSCRIPTION_STATE_${subscription.state}`,
      acknowledgementState: `ACKNOWLEDGEMENT_STATE_${subscription.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
      lineItems: [{ productId, expiryTime, autoRenewingPlan: { autoRenewEnabled } }],
      externalAccountIdentifiers: { obfuscatedExternalAccountId: subscription.accountId },
      linkedPurchaseToken,
    };
  });

  app.post(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token(^[^:]+)::acknowledge`,
    async ({ params }, reply) => {
      subscriptionByToken.get(params.token).isAcknowledged = true;
      return reply.code(204).send();
    },
  );
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  function createPurchase(fields: object) {
    const purchaseToken = randomUUID();
    const subscription = {
      packageName: PACKAGE_NAME,
      productId: 'premium_monthly',
      state: 'ACTIVE',
      autoRenewEnabled: true,
      isAcknowledged: false,
      ...fields,
    };
    subscriptionByToken.set(purchaseToken, subscription);
    return { subscription, proof: { store: 'google_play', purchaseToken } };
  }

  return {
    environment: {
      GOOGLE_PLAY_API_URL: url,
      GOOGLE_PLAY_TOKEN_URL: `${url}/token`,
      GOOGLE_PLAY_PACKAGE_NAME: PACKAGE_NAME,
      GOOGLE_PLAY_CLIENT_EMAIL: CLIENT_EMAIL,
      GOOGLE_PLAY_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).replaceAll('\n', '\\n'),
    },
    createPurchase,
    stop: () => app.close(),
  };
}
