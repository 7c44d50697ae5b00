import { subtle } from 'node:crypto';
import { SECOND_MS, type Clock, type Region } from '@wellness/domain';
import { errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { LRUCache } from 'lru-cache';

const CACHED_TOKEN_MAX_COUNT = 10_000;

export interface TokenKind<Claims extends object> {
  /** A token is accepted only for the audience that it was signed for. */
  audience: string;
  lifetimeMs: number;
  /** Never set. It ties the claims type of signToken to that of verifyToken. */
  claimsType?: Claims;
}

/** Tokens are signed and not encrypted: their holder can read the claims. */
export interface TokenSigner {
  signToken<Claims extends object>(kind: TokenKind<Claims>, claims: NoInfer<Claims>): Promise<string>;
  /** Resolves to null when token is malformed, altered, expired, or of another kind or region. */
  verifyToken<Claims extends object>(kind: TokenKind<Claims>, token: string): Promise<Claims | null>;
}

export function createTokenSigner(tokenKey: Buffer, region: Region, clock: Clock): TokenSigner {
  // Given raw bytes, jose would import the key again for every token.
  const importedKey = subtle.importKey('raw', new Uint8Array(tokenKey), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);

  // A phone sends the same access token with many requests, and each signature check is a thread pool job.
  const payloadByToken = new LRUCache<string, JWTPayload>({ max: CACHED_TOKEN_MAX_COUNT });

  async function verifyAndCacheToken(token: string): Promise<JWTPayload | null> {
    try {
      const options = { algorithms: ['HS256'], issuer: region, currentDate: clock.getCurrentTime() };
      const { payload } = await jwtVerify(token, await importedKey, options);
      payloadByToken.set(token, payload);
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  }

  return {
    async signToken({ audience, lifetimeMs }, claims: object) {
      return new SignJWT({ ...claims })
        .setProtectedHeader({ alg: 'HS256' })
        .setIssuer(region)
        .setAudience(audience)
        .setExpirationTime(new Date(clock.getCurrentTime().getTime() + lifetimeMs))
        .sign(await importedKey);
    },

    async verifyToken<Claims extends object>({ audience }: TokenKind<Claims>, token: string) {
      const payload = payloadByToken.get(token) ?? (await verifyAndCacheToken(token));
      const isExpired = (payload?.exp ?? 0) * SECOND_MS <= clock.getCurrentTime().getTime();
      return payload?.aud === audience && !isExpired ? (payload as Claims) : null;
    },
  };
}
