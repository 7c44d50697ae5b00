export * from './notification-item.ts';
export * from './notifications-api.ts';
