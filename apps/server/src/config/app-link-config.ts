import Joi from 'joi';
import { readVariables, type Environment } from './environment.ts';

const FINGERPRINT_PATTERN = /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/;

/** Identifies the signed builds that may open the server's links. */
export interface AppLinkConfig {
  iosAppId: string;
  androidPackageName: string;
  androidFingerprints: string[];
}

function parseFingerprints(text: string): string[] {
  const fingerprints = text.split(',').map((fingerprint) => fingerprint.trim().toUpperCase());
  if (!fingerprints.every((fingerprint) => FINGERPRINT_PATTERN.test(fingerprint))) {
    throw new Error('must be a comma-separated list of SHA-256 fingerprints, each 32 hex bytes joined by colons');
  }
  return fingerprints;
}

export function readAppLinkConfig(environment: Environment): AppLinkConfig {
  const variables = readVariables<{
    APP_LINK_IOS_APP_ID: string;
    APP_LINK_ANDROID_PACKAGE: string;
    APP_LINK_ANDROID_FINGERPRINTS: string[];
  }>(environment, {
    APP_LINK_IOS_APP_ID: Joi.string().pattern(/^[A-Z0-9]{10}\.[\w.-]+$/),
    APP_LINK_ANDROID_PACKAGE: Joi.string().pattern(/^\w+(\.\w+)+$/),
    APP_LINK_ANDROID_FINGERPRINTS: Joi.string().custom(parseFingerprints),
  });
  return {
    iosAppId: variables.APP_LINK_IOS_APP_ID,
    androidPackageName: variables.APP_LINK_ANDROID_PACKAGE,
    androidFingerprints: variables.APP_LINK_ANDROID_FINGERPRINTS,
  };
}
