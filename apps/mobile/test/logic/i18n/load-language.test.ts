import { expect, it } from 'vitest';
import { createI18n, loadLanguage } from '../../../src/i18n/create-i18n';

const failToLoad = () => Promise.reject(new Error('No space left on device'));

it('shows English when the translations cannot be read', async () => {
  const i18n = createI18n();
  await loadLanguage(i18n, 'hi', failToLoad);
  expect(i18n.t('tabs.home', { lng: 'hi' })).toBe('Home');
});

it('reads the translations again after a failure', async () => {
  const i18n = createI18n();
  await loadLanguage(i18n, 'hi', failToLoad);
  await loadLanguage(i18n, 'hi', async () => ({ common: { tabs: { home: 'होम' } } }));
  expect(i18n.t('tabs.home', { lng: 'hi' })).toBe('होम');
});
