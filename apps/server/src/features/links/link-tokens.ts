import { randomBytes } from 'node:crypto';
import { LINK_SECRET_BYTE_COUNT, parseLinkToken, type LinkErrorCode } from '@wellness/domain';
import Joi from 'joi';
import { AppError } from '../../app-error.ts';
import type { ServerContext } from '../../server-context.ts';

/** These open the app where it is installed. They must match the path prefixes in the app's app.config.ts. */
export const APP_LINK_KINDS = ['consent', 'invite', 'join'] as const;

/** The first segment of a link's path. A token is valid only for the kind that it was created for. */
type LinkKind = (typeof APP_LINK_KINDS)[number] | 'parent';

type Context = Pick<ServerContext, 'contentCipher' | 'region' | 'publicUrl' | 'clock'>;

interface StoredLink {
  expiresAt: Date;
  usedAt?: Date | null;
  revokedAt?: Date | null;
}

/** An expired, used or revoked link is still returned, so that a page can use its language. */
export type LinkResolution<Link> = { errorCode: null; link: Link } | { errorCode: LinkErrorCode; link?: Link };

export const linkParamsSchema = Joi.object<{ token: string }, true>({ token: Joi.string() });

function hashLinkToken({ contentCipher }: Context, kind: LinkKind, token: string): Buffer {
  return contentCipher.computeKeyedHash(`link:${kind}`, token);
}

/** The caller stores tokenHash and sends url, which cannot be recovered afterwards. */
export function createLink(context: Context, kind: LinkKind): { url: string; tokenHash: Buffer } {
  const token = `${context.region}-${randomBytes(LINK_SECRET_BYTE_COUNT).toString('hex')}`;
  return { url: `${context.publicUrl}/${kind}/${token}`, tokenHash: hashLinkToken(context, kind, token) };
}

/** Looks up tokenText with findLink, and changes nothing. */
export async function resolveLink<Link extends StoredLink>(
  context: Context,
  kind: LinkKind,
  tokenText: string,
  findLink: (tokenHash: Buffer) => Promise<Link | undefined>,
): Promise<LinkResolution<Link>> {
  const parsedToken = parseLinkToken(tokenText);
  if (!parsedToken) return { errorCode: 'link_invalid' };
  if (parsedToken.region !== context.region) return { errorCode: 'link_other_region' };

  const link = await findLink(hashLinkToken(context, kind, parsedToken.token));
  if (!link) return { errorCode: 'link_invalid' };
  if (link.revokedAt) return { errorCode: 'link_revoked', link };
  if (link.usedAt) return { errorCode: 'link_used', link };
  if (link.expiresAt <= context.clock.getCurrentTime()) return { errorCode: 'link_expired', link };
  return { errorCode: null, link };
}

export function requireUsableLink<Link>(resolution: LinkResolution<Link>): Link {
  if (resolution.errorCode !== null) throw new AppError(resolution.errorCode, 'token does not identify a usable link');
  return resolution.link;
}
