export * from './preference.ts';
export * from './record-conflict.ts';
export * from './sync-api.ts';
export * from './sync-record.ts';
export * from './version-vector.ts';
