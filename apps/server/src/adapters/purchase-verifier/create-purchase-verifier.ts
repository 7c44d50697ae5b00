import { createPrivateKey } from 'node:crypto';
import Joi from 'joi';
import { httpsUrlSchema, readVariables, type Environment } from '../../config/environment.ts';
import type { PurchaseVerifier } from '../../ports/purchase-verifier.ts';
import { parseCertificate } from './app-store-signature.ts';
import { createAppStoreVerifier, type AppStoreVariables } from './app-store-verifier.ts';
import { createGooglePlayVerifier, type GooglePlayVariables } from './google-play-verifier.ts';

/** PEM, with line breaks or with the \n escapes of a service account's JSON file. */
const privateKeySchema = Joi.string().custom((pem: string) => createPrivateKey(pem.replaceAll('\\n', '\n')));

function hasVariableWithPrefix(environment: Environment, prefix: string): boolean {
  return Object.entries(environment).some(([name, value]) => name.startsWith(prefix) && Boolean(value));
}

function readAppStoreVariables(environment: Environment): AppStoreVariables {
  return readVariables<AppStoreVariables>(environment, {
    APP_STORE_API_URL: httpsUrlSchema,
    APP_STORE_SANDBOX_API_URL: httpsUrlSchema.optional(),
    APP_STORE_BUNDLE_ID: Joi.string(),
    APP_STORE_ISSUER_ID: Joi.string(),
    APP_STORE_KEY_ID: Joi.string(),
    APP_STORE_PRIVATE_KEY: privateKeySchema,
    APP_STORE_ROOT_CERTIFICATE: Joi.string().custom(parseCertificate),
  });
}

function readGooglePlayVariables(environment: Environment): GooglePlayVariables {
  return readVariables<GooglePlayVariables>(environment, {
    GOOGLE_PLAY_API_URL: httpsUrlSchema,
    GOOGLE_PLAY_TOKEN_URL: httpsUrlSchema,
    GOOGLE_PLAY_PACKAGE_NAME: Joi.string(),
    GOOGLE_PLAY_CLIENT_EMAIL: Joi.string(),
    GOOGLE_PLAY_PRIVATE_KEY: privateKeySchema,
  });
}

/** A store is optional, but setting one of its variables makes the others required. */
export function createPurchaseVerifier(environment: Environment): PurchaseVerifier {
  const purchaseVerifier: PurchaseVerifier = {};
  if (hasVariableWithPrefix(environment, 'APP_STORE_')) {
    purchaseVerifier.app_store = createAppStoreVerifier(readAppStoreVariables(environment));
  }
  if (hasVariableWithPrefix(environment, 'GOOGLE_PLAY_')) {
    purchaseVerifier.google_play = createGooglePlayVerifier(readGooglePlayVariables(environment));
  }
  return purchaseVerifier;
}
