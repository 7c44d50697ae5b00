export * from './attachment.ts';
export * from './attachments-api.ts';
export * from './drawing.ts';
export * from './erase-strokes.ts';
export * from './waveform.ts';
