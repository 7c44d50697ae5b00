export * from './mood-insights.ts';
export * from './mood-trends.ts';
export * from './record-days.ts';
export * from './support-offer.ts';
