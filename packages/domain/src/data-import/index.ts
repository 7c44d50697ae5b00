export * from './decode-import-text.ts';
export * from './import-entry.ts';
export * from './import-records.ts';
export * from './mood-mapping.ts';
export * from './parse-day-one-json.ts';
export * from './parse-daylio-csv.ts';
