import type { KeyObject, X509Certificate } from 'node:crypto';
import { SignJWT } from 'jose';
import { AppError } from '../../app-error.ts';
import type { StoreVerifier, VerifiedSubscription } from '../../ports/purchase-verifier.ts';
import { verifySignedPayload } from './app-store-signature.ts';
import { requireProductId, sendStoreRequest, throwStoreUnavailable } from './store-request.ts';

/** The other statuses are 2 (expired), 3 (billing retry) and 5 (revoked). */
const ACTIVE_STATUS = 1;
const GRACE_PERIOD_STATUS = 4;

export interface AppStoreVariables {
  APP_STORE_API_URL: string;
  APP_STORE_SANDBOX_API_URL?: string;
  APP_STORE_BUNDLE_ID: string;
  APP_STORE_ISSUER_ID: string;
  APP_STORE_KEY_ID: string;
  APP_STORE_PRIVATE_KEY: KeyObject;
  APP_STORE_ROOT_CERTIFICATE: X509Certificate;
}

interface TransactionPayload {
  originalTransactionId: string;
  bundleId: string;
  environment: string;
  productId: string;
  expiresDate: number;
  inAppOwnershipType: 'PURCHASED' | 'FAMILY_SHARED';
  appAccountToken?: string;
  revocationDate?: number;
}

interface RenewalPayload {
  autoRenewStatus: 0 | 1;
  gracePeriodExpiresDate?: number;
}

interface StatusItem {
  originalTransactionId: string;
  status: number;
  signedTransactionInfo: string;
  signedRenewalInfo: string;
}

interface StatusResponse {
  data: { lastTransactions: StatusItem[] }[];
}

function getStoreReference({ environment, originalTransactionId }: TransactionPayload): string {
  return `${environment}/${originalTransactionId}`;
}

function convertStatus(status: number, transaction: TransactionPayload, renewal: RenewalPayload): VerifiedSubscription {
  const isActive = [ACTIVE_STATUS, GRACE_PERIOD_STATUS].includes(status) && transaction.revocationDate === undefined;
  const isFamilyShared = transaction.inAppOwnershipType === 'FAMILY_SHARED';
  return {
    storeReference: getStoreReference(transaction),
    productId: requireProductId(transaction.productId),
    state: isActive ? 'active' : 'inactive',
    periodEndsAt: new Date(Math.max(transaction.expiresDate, renewal.gracePeriodExpiresDate ?? 0)),
    willRenew: renewal.autoRenewStatus === 1,
    isFamilyShared,
    purchaserId: isFamilyShared ? null : (transaction.appAccountToken?.toLowerCase() ?? null),
    replacedStoreReference: null,
    acknowledgePurchase: null,
  };
}

export function createAppStoreVerifier(variables: AppStoreVariables): StoreVerifier {
  const rootCertificate = variables.APP_STORE_ROOT_CERTIFICATE;
  const apiUrlByEnvironment = new Map([
    ['Production', variables.APP_STORE_API_URL],
    ['Sandbox', variables.APP_STORE_SANDBOX_API_URL],
  ]);

  function signApiToken(): Promise<string> {
    return new SignJWT({ bid: variables.APP_STORE_BUNDLE_ID })
      .setProtectedHeader({ alg: 'ES256', kid: variables.APP_STORE_KEY_ID, typ: 'JWT' })
      .setIssuer(variables.APP_STORE_ISSUER_ID)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(variables.APP_STORE_PRIVATE_KEY);
  }

  async function fetchSubscription(storeReference: string): Promise<VerifiedSubscription> {
    const [environment, originalTransactionId] = storeReference.split('/') as [string, string];
    const apiUrl = apiUrlByEnvironment.get(environment);
    if (apiUrl === undefined) throw new AppError('purchase_invalid', `Unsupported environment=${environment}`);

    const url = new URL(`/inApps/v1/subscriptions/${originalTransactionId}`, apiUrl);
    const response = await sendStoreRequest(url, await signApiToken());
    const { data: groups } = (await response.json().catch(throwStoreUnavailable)) as StatusResponse;
    // The response lists every subscription of the customer, in all subscription groups.
    const item = groups
      .flatMap((group) => group.lastTransactions)
      .find((candidate) => candidate.originalTransactionId === originalTransactionId);
    if (!item) throw new AppError('purchase_invalid', 'The App Store lists no subscription for the transaction');

    const [transaction, renewal] = await Promise.all([
      verifySignedPayload<TransactionPayload>(item.signedTransactionInfo, rootCertificate),
      verifySignedPayload<RenewalPayload>(item.signedRenewalInfo, rootCertificate),
    ]).catch(throwStoreUnavailable);
    return convertStatus(item.status, transaction, renewal);
  }

  return {
    fetchSubscription,

    async verifyPurchase(purchaseToken) {
      const transaction = await verifySignedPayload<TransactionPayload>(purchaseToken, rootCertificate).catch(
        (cause: unknown) => {
          throw new AppError('purchase_invalid', 'purchaseToken is not signed by the App Store', { cause });
        },
      );
      if (transaction.bundleId !== variables.APP_STORE_BUNDLE_ID) {
        throw new AppError('purchase_invalid', `purchaseToken belongs to bundleId=${transaction.bundleId}`);
      }
      // A signature stays valid after a refund, so the current state comes from the App Store Server API.
      return fetchSubscription(getStoreReference(transaction));
    },
  };
}
