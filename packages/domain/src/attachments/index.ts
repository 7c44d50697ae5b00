export * from './attachment.ts';
export * from './attachments-api.ts';
