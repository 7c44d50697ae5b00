import { SECOND_MS, type Clock, type Region } from '@wellness/domain';
import { createSigner, createVerifier, TokenError } from 'fast-jwt';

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

interface RegisteredClaims {
  iss: string;
  aud: string;
  /** In seconds since the epoch. */
  exp: number;
}

/** fast-jwt computes the HMAC synchronously. jose would add a thread pool job to every request. */
export function createTokenSigner(tokenKey: Buffer, region: Region, clock: Clock): TokenSigner {
  const signPayload = createSigner({ key: tokenKey, algorithm: 'HS256', noTimestamp: true });
  // The verifier takes no clock, so verifyToken checks the expiry.
  const verifySignature = createVerifier({ key: tokenKey, algorithms: ['HS256'], ignoreExpiration: true });
  const getTimeMs = () => clock.getCurrentTime().getTime();

  return {
    signToken({ audience, lifetimeMs }, claims: object) {
      const exp = Math.floor((getTimeMs() + lifetimeMs) / SECOND_MS);
      return Promise.resolve(signPayload({ ...claims, iss: region, aud: audience, exp }));
    },

    verifyToken<Claims extends object>({ audience }: TokenKind<Claims>, token: string) {
      try {
        const claims = verifySignature(token) as Claims & RegisteredClaims;
        const isValid = claims.iss === region && claims.aud === audience && claims.exp * SECOND_MS > getTimeMs();
        return Promise.resolve(isValid ? claims : null);
      } catch (error) {
        if (error instanceof TokenError) return Promise.resolve(null);
        throw error;
      }
    },
  };
}
