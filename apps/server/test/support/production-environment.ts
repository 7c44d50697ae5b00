const createKey = (byte: number) => Buffer.alloc(32, byte).toString('base64');

/** Every variable that the production entry requires. A test that connects overrides the address with its own. */
export const PRODUCTION_ENVIRONMENT = {
  REGION: 'in',
  PUBLIC_URL: 'https://in.example.test',
  DATABASE_URL: 'postgresql://127.0.0.1/wellness',
  MASTER_KEYS: `1:${createKey(1)}`,
  HASH_KEY: createKey(2),
  TOKEN_KEY: createKey(3),
  APP_LINK_IOS_APP_ID: 'ABCDE12345.test.example.app',
  APP_LINK_ANDROID_PACKAGE: 'test.example.app',
  APP_LINK_ANDROID_FINGERPRINTS: `${'AB:'.repeat(31)}AB`,
  AI_MODEL_URL: 'https://model.example.test/v1',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'no-reply@example.test',
  S3_ENDPOINT: 'https://s3.example.test',
  S3_REGION: 'test',
  S3_BUCKET: 'attachments',
  S3_ACCESS_KEY_ID: 'test-key',
  S3_SECRET_ACCESS_KEY: 'test-secret',
  TWILIO_API_URL: 'https://twilio.example.test',
  TWILIO_ACCOUNT_SID: `AC${'0'.repeat(32)}`,
  TWILIO_AUTH_TOKEN: 'test-auth-token',
  TWILIO_MESSAGING_SERVICE_SID: `MG${'0'.repeat(32)}`,
};
