import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const GOOGLE_KEYS_URL = new URL('https://www.googleapis.com/oauth2/v3/certs');

// These mean that the keys could not be fetched, which says nothing about the token.
const KEY_FETCH_ERROR_CODES = [
  errors.JOSEError.code,
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code,
];

interface Identity {
  authId: string;
  /** Null unless the issuer has verified the address. */
  email: string | null;
  name: string;
}

export interface IdentityVerifier {
  /** Returns null for a token that is malformed, expired or not issued for this app. */
  verifyIdToken(idToken: string): Promise<Identity | null>;
}

interface IdTokenClaims {
  sub: string;
  email?: string;
  email_verified?: boolean;
  name?: string;
}

export function createIdentityVerifier(options: {
  getKey: JWTVerifyGetKey;
  issuers: string[];
  audiences: string[];
}): IdentityVerifier {
  return {
    async verifyIdToken(idToken) {
      try {
        const { payload } = await jwtVerify<IdTokenClaims>(idToken, options.getKey, {
          issuer: options.issuers,
          audience: options.audiences,
          algorithms: ['RS256'],
          requiredClaims: ['sub', 'exp'],
        });
        const email = payload.email_verified ? (payload.email?.toLowerCase() ?? null) : null;
        return { authId: payload.sub, email, name: payload.name ?? '' };
      } catch (error) {
        if (error instanceof errors.JOSEError && !KEY_FETCH_ERROR_CODES.includes(error.code)) {
          return null;
        }
        throw error;
      }
    },
  };
}

export function createGoogleIdentityVerifier(clientIds: string[]): IdentityVerifier {
  return createIdentityVerifier({
    getKey: createRemoteJWKSet(GOOGLE_KEYS_URL),
    issuers: GOOGLE_ISSUERS,
    audiences: clientIds,
  });
}
