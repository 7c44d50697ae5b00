import type { KeyObject } from 'node:crypto';
import type { SubscriptionState } from '@wellness/domain';
import { JWT } from 'google-auth-library';
import { AppError } from '../../app-error.ts';
import type { StoreVerifier, VerifiedSubscription } from '../../ports/purchase-verifier.ts';
import {
  requireProductId,
  sendStoreRequest,
  STORE_REQUEST_TIMEOUT_MS,
  throwStoreUnavailable,
} from './store-request.ts';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
/** The token becomes a path segment, where these would select another endpoint even after URL encoding. */
const DOT_SEGMENTS = ['.', '..'];

/** Every other subscriptionState is inactive. A cancelled subscription stays active until its expiryTime. */
const STATE_BY_SUBSCRIPTION_STATE = new Map<string, SubscriptionState>([
  ['SUBSCRIPTION_STATE_ACTIVE', 'active'],
  ['SUBSCRIPTION_STATE_IN_GRACE_PERIOD', 'active'],
  ['SUBSCRIPTION_STATE_CANCELED', 'active'],
  ['SUBSCRIPTION_STATE_PENDING', 'pending'],
]);

export interface GooglePlayVariables {
  GOOGLE_PLAY_API_URL: string;
  GOOGLE_PLAY_TOKEN_URL: string;
  GOOGLE_PLAY_PACKAGE_NAME: string;
  GOOGLE_PLAY_CLIENT_EMAIL: string;
  GOOGLE_PLAY_PRIVATE_KEY: KeyObject;
}

interface LineItem {
  productId: string;
  /** Absent while the first payment is pending. */
  expiryTime?: string;
  autoRenewingPlan?: { autoRenewEnabled?: boolean };
}

interface SubscriptionPurchase {
  subscriptionState: string;
  acknowledgementState: string;
  lineItems: [LineItem, ...LineItem[]];
  linkedPurchaseToken?: string;
  externalAccountIdentifiers?: { obfuscatedExternalAccountId?: string };
}

export function createGooglePlayVerifier(variables: GooglePlayVariables): StoreVerifier {
  // Unlike GoogleAuth, a JWT client never looks for default credentials or a metadata server.
  const authClient = new JWT({
    email: variables.GOOGLE_PLAY_CLIENT_EMAIL,
    key: variables.GOOGLE_PLAY_PRIVATE_KEY.export({ type: 'pkcs8', format: 'pem' }).toString(),
    scopes: [OAUTH_SCOPE],
    transporterOptions: {
      timeout: STORE_REQUEST_TIMEOUT_MS,
      // The client only requests access tokens, and it has no option for their URL.
      fetchImplementation: (_url, init) => fetch(variables.GOOGLE_PLAY_TOKEN_URL, init),
    },
  });

  async function sendRequest(path: string, body?: object): Promise<Response> {
    const { token } = await authClient.getAccessToken().catch(throwStoreUnavailable);
    const purchasesPath = `/androidpublisher/v3/applications/${variables.GOOGLE_PLAY_PACKAGE_NAME}/purchases`;
    return sendStoreRequest(new URL(purchasesPath + path, variables.GOOGLE_PLAY_API_URL), String(token), body);
  }

  async function fetchSubscription(purchaseToken: string): Promise<VerifiedSubscription> {
    if (DOT_SEGMENTS.includes(purchaseToken) || !purchaseToken.isWellFormed()) {
      throw new AppError('purchase_invalid', 'purchaseToken is not a valid path segment');
    }
    const tokenPath = `/tokens/${encodeURIComponent(purchaseToken)}`;
    const response = await sendRequest(`/subscriptionsv2${tokenPath}`);
    const purchase = (await response.json().catch(throwStoreUnavailable)) as SubscriptionPurchase;
    const [lineItem] = purchase.lineItems;
    const productId = requireProductId(lineItem.productId);
    const state = STATE_BY_SUBSCRIPTION_STATE.get(purchase.subscriptionState) ?? 'inactive';
    const needsAcknowledgement =
      state === 'active' && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';

    async function acknowledgePurchase(): Promise<void> {
      await sendRequest(`/subscriptions/${productId}${tokenPath}:acknowledge`, {});
    }

    return {
      storeReference: purchaseToken,
      productId,
      state,
      periodEndsAt: new Date(lineItem.expiryTime ?? 0),
      willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
      isFamilyShared: false,
      purchaserId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
      replacedStoreReference: purchase.linkedPurchaseToken ?? null,
      acknowledgePurchase: needsAcknowledgement ? acknowledgePurchase : null,
    };
  }

  return { fetchSubscription, verifyPurchase: fetchSubscription };
}
