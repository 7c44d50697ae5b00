import { globSync, readFileSync } from 'node:fs';
import { findPackageJSON } from 'node:module';
import path from 'node:path';
import { APP_NAME, type Language } from '@wellness/domain';
import { createInstance, type Resource, type ResourceKey, type TFunction } from 'i18next';

export interface Translator {
  /** namespace is the name of a locale file. The results are plain text, which templates escape. */
  getFixedT(language: Language, namespace: string): TFunction;
}

/** Reads every `<language>/<namespace>.json` file of the server and of the domain package. */
function readResources(): Resource {
  const domainDirectory = path.dirname(findPackageJSON('@wellness/domain', import.meta.url) ?? '');
  const resources: Resource = {};
  for (const directory of [domainDirectory, import.meta.dirname]) {
    for (const filePath of globSync('locales/*/*.json', { cwd: directory })) {
      const language = path.basename(path.dirname(filePath));
      const texts = JSON.parse(readFileSync(path.join(directory, filePath), 'utf8')) as ResourceKey;
      resources[language] = { ...resources[language], [path.basename(filePath, '.json')]: texts };
    }
  }
  return resources;
}

export function createTranslator(resources: Resource = readResources()): Translator {
  const instance = createInstance();
  void instance.init({
    resources,
    initAsync: false,
    fallbackLng: 'en',
    interpolation: { escapeValue: false, defaultVariables: { appName: APP_NAME } },
  });
  return instance;
}
