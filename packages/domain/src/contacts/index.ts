export * from './contact-alert.ts';
export * from './contacts-api.ts';
export * from './emergency-contact.ts';
