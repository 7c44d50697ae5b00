export * from './chat-api.ts';
