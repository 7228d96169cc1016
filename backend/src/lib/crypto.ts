import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  hkdfSync,
  randomBytes,
  randomInt,
} from 'node:crypto';
import type { Config } from './config';

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Each purpose has its own derived key, so a value from one is useless for another. */
type KeyPurpose = 'bank-account' | 'document' | 'otp' | 'banned-phone' | 'trip-link';

export function generateToken(): string {
  return randomBytes(KEY_BYTES).toString('base64url');
}

export function generateDigits(digitCount: number): string {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}

/** For random tokens only. A guessable value needs `computeKeyedHash`. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export function computeKeyedHash(config: Config, purpose: KeyPurpose, value: string): string {
  return createHmac('sha256', deriveKey(config, purpose)).update(value).digest('base64url');
}

/** Returns the IV, the authentication tag and the ciphertext, concatenated. */
export function encryptBytes(config: Config, purpose: KeyPurpose, plaintext: Uint8Array) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, deriveKey(config, purpose), iv);
  const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]);
}

export function decryptBytes(config: Config, purpose: KeyPurpose, encrypted: Uint8Array) {
  const iv = encrypted.subarray(0, IV_BYTES);
  const decipher = createDecipheriv(CIPHER, deriveKey(config, purpose), iv);
  decipher.setAuthTag(encrypted.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
  return Buffer.concat([
    decipher.update(encrypted.subarray(IV_BYTES + TAG_BYTES)),
    decipher.final(),
  ]);
}

function deriveKey(config: Config, purpose: KeyPurpose): Buffer {
  return Buffer.from(hkdfSync('sha256', config.secretKey, '', purpose, KEY_BYTES));
}
