export * from './exam-date.ts';
export * from './exercise-session.ts';
