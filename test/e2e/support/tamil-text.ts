// Tests find Tamil controls by these strings, so that rewording a translation breaks none of them.
export { default as TAMIL_PARENT_PAGE_TEXT } from '../../../apps/server/src/locales/ta/parents.json' with { type: 'json' };
export { default as TAMIL_CONSENT_TEXT } from '../../../packages/domain/locales/ta/consent-message.json' with { type: 'json' };

export const TAMIL_CHILD_NAME = 'மீரா';
export const TAMIL_PARENT_NAME = 'அம்மா';
export const TAMIL_NOTE_TEXT = 'நீ என் பெருமை, கண்ணா.';
