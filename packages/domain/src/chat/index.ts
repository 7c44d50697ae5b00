export * from './break-timer.ts';
export * from './chat-api.ts';
export * from './chat-limit.ts';
export * from './chat-message.ts';
export * from './chat-restriction.ts';
export * from './crisis-classification.ts';
