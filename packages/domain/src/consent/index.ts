export * from './consent-api.ts';
export * from './consent-message.ts';
export * from './parent-email.ts';
