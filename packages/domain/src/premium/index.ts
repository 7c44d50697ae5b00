export * from './entitlement.ts';
export * from './premium-api.ts';
export * from './products.ts';
