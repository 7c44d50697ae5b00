import { describe, expect, it } from 'vitest';
import { createAiModel } from '../../src/adapters/ai-model/create-ai-model.ts';
import { createAttachmentStore } from '../../src/adapters/attachment-store/create-attachment-store.ts';
import { createMailer } from '../../src/adapters/mailer/create-mailer.ts';
import { createPurchaseVerifier } from '../../src/adapters/purchase-verifier/create-purchase-verifier.ts';
import { createSmsSender } from '../../src/adapters/sms-sender/create-sms-sender.ts';
import { readServerConfig } from '../../src/config/server-config.ts';
import { PRODUCTION_ENVIRONMENT } from '../support/production-environment.ts';

describe('an address that is not loopback needs TLS', () => {
  it.each([
    ['PUBLIC_URL', 'http://in.example.test', readServerConfig],
    ['DATABASE_URL', 'postgresql://db.example.test/wellness?sslmode=no-verify', readServerConfig],
    ['DATABASE_URL', 'postgresql://localhost/wellness?host=db.example.test', readServerConfig],
    ['SMTP_URL', 'smtp://mail.example.test', createMailer],
    ['AI_MODEL_URL', 'http://model.example.test/v1', createAiModel],
    ['AI_MODEL_URL', 'http://model.example.test/v1?host=localhost', createAiModel],
    ['S3_ENDPOINT', 'http://s3.example.test', createAttachmentStore],
    ['TWILIO_API_URL', 'http://twilio.example.test', createSmsSender],
    ['APP_STORE_API_URL', 'http://store.example.test', createPurchaseVerifier],
    ['APP_STORE_SANDBOX_API_URL', 'http://store.example.test', createPurchaseVerifier],
    ['GOOGLE_PLAY_API_URL', 'http://store.example.test', createPurchaseVerifier],
    ['GOOGLE_PLAY_TOKEN_URL', 'http://store.example.test', createPurchaseVerifier],
  ])('refuses %s=%s', (name, url, readConfig) => {
    expect(() => readConfig({ ...PRODUCTION_ENVIRONMENT, [name]: url })).toThrow(`${name} must use TLS`);
  });
});
