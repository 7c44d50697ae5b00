import type { Page } from '@playwright/test';

/** Until the next restart, the preview's storage throws when methodName is called for a key that contains keyPart. */
export async function failStorage(page: Page, methodName: 'getItem' | 'setItem', keyPart: string): Promise<void> {
  await page.evaluate(
    ([name, failingKeyPart]) => {
      const originalMethod = Storage.prototype[name];
      Storage.prototype[name] = function (key, value) {
        if (key.includes(failingKeyPart)) throw new Error(`${name} failed`);
        return originalMethod.call(this, key, value);
      };
    },
    [methodName, keyPart],
  );
}

/** Restarts the app. Until the next restart, the preview's storage throws when it lists its keys. */
export async function restartWithFailingKeyList(page: Page): Promise<void> {
  const initScript = await page.addInitScript(() => {
    const listKeys = Object.keys;
    Object.keys = (object: object) => {
      if (object === localStorage) throw new Error('listKeys failed');
      return listKeys(object);
    };
  });
  await page.reload();
  await initScript.dispose();
}
