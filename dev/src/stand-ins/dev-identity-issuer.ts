import { randomUUID } from 'node:crypto';
import {
  createIdentityVerifier,
  type IdentityVerifier,
} from '@ekraah/backend/adapters/identity-verifier';
import { UUID_PATTERN } from '@ekraah/core/schema';
import { errors, exportJWK, generateKeyPair, SignJWT, type CryptoKey, type JWK } from 'jose';
import type { Pool } from 'pg';
import { readSetting, writeSetting } from './settings-store';

const ISSUER = 'ekraah-dev-issuer';
export const DEV_CLIENT_ID = 'ekraah-dev-client';

/** Issues ID tokens shaped like Google's. Public keys are shared through the database. */
export class DevIdentityIssuer {
  private readonly keyId = randomUUID();
  private privateKey: Promise<CryptoKey> | undefined;

  readonly verifier: IdentityVerifier = createIdentityVerifier({
    getKey: (header) => this.getPublicKey(String(header.kid)),
    issuers: [ISSUER],
    audiences: [DEV_CLIENT_ID],
  });

  constructor(private readonly pool: Pool) {}

  async issueIdToken(claims: { sub: string; email: string; name: string }): Promise<string> {
    this.privateKey ??= this.createSigningKey();
    return new SignJWT({ ...claims, email_verified: true })
      .setProtectedHeader({ alg: 'RS256', kid: this.keyId })
      .setIssuer(ISSUER)
      .setAudience(DEV_CLIENT_ID)
      .setIssuedAt()
      .setExpirationTime('1h')
      .sign(await this.privateKey);
  }

  private async createSigningKey(): Promise<CryptoKey> {
    const { publicKey, privateKey } = await generateKeyPair('RS256');
    await writeSetting(this.pool, `public-key:${this.keyId}`, await exportJWK(publicKey));
    return privateKey;
  }

  private async getPublicKey(keyId: string): Promise<JWK> {
    if (!UUID_PATTERN.test(keyId)) throw new errors.JWKSNoMatchingKey();
    const { value } = await readSetting<JWK | null>(this.pool, `public-key:${keyId}`, null);
    if (!value) throw new errors.JWKSNoMatchingKey();
    return value;
  }
}
