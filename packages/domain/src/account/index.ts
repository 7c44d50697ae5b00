export * from './account-api.ts';
export * from './account.ts';
export * from './age.ts';
export * from './app-name.ts';
export * from './countries.ts';
export * from './languages.ts';
