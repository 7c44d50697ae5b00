export * from './name-initial.ts';
export * from './note-text.ts';
export * from './text-length.ts';
export * from './typed-input.ts';
