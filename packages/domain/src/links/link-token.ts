import { REGIONS, type Region } from '../account/index.ts';

export const LINK_SECRET_BYTE_COUNT = 20;

/** Allows the punctuation that follows a link that was copied out of a sentence. */
const TOKEN_PATTERN = new RegExp(`^(([a-z]+)-[0-9a-f]{${LINK_SECRET_BYTE_COUNT * 2}})[^a-z0-9]*$`);

export const LINK_ERROR_STATUS = {
  link_invalid: 404,
  link_other_region: 404,
  link_expired: 410,
  link_used: 410,
  link_revoked: 410,
} as const;

export type LinkErrorCode = keyof typeof LINK_ERROR_STATUS;

/** A token is `<region>-<secret>`, because the app receives a link's path without its host. */
export function parseLinkToken(text: string): { token: string; region: Region } | null {
  const [, token, prefix] = TOKEN_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  const region = REGIONS.find((candidate) => candidate === prefix);
  return token === undefined || region === undefined ? null : { token, region };
}
