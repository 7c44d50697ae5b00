export * from './app-lock-api.ts';
export * from './pin.ts';
