export * from './invites-api.ts';
