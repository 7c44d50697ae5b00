import * as i18nModule from '../../src/i18n/create-i18n';

/** Gives every language other than English these messages. Jest cannot run the dynamic import in loadLanguage. */
export function mockTranslations(namespace: string, messages: object): void {
  jest.spyOn(i18nModule, 'loadLanguage').mockImplementation(async (i18n, language) => {
    if (language !== 'en') i18n.addResourceBundle(language, namespace, messages);
  });
}
