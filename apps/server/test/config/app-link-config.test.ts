import { describe, expect, it } from 'vitest';
import { readAppLinkConfig } from '../../src/config/app-link-config.ts';
import { PRODUCTION_ENVIRONMENT } from '../support/production-environment.ts';

const createFingerprint = (byte: string) => Array(32).fill(byte).join(':');
const readConfig = (overrides: object) => readAppLinkConfig({ ...PRODUCTION_ENVIRONMENT, ...overrides });

describe('readAppLinkConfig', () => {
  it('converts several fingerprints to the upper case that Android requires', () => {
    const config = readConfig({
      APP_LINK_ANDROID_FINGERPRINTS: `${createFingerprint('ab')}, ${createFingerprint('CD')}`,
    });
    expect(config.androidFingerprints).toEqual([createFingerprint('AB'), createFingerprint('CD')]);
  });

  it.each(['APP_LINK_IOS_APP_ID', 'APP_LINK_ANDROID_PACKAGE', 'APP_LINK_ANDROID_FINGERPRINTS'])(
    'names an invalid %s',
    (name) => {
      expect(() => readConfig({ [name]: 'wellness' })).toThrow(`Invalid configuration: ${name}`);
    },
  );
});
