import type { LevelWithSilent } from 'pino';

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  /** The origin at which users reach the backend, for links in SMS messages. */
  publicUrl: string;
  /** Browser origins, other than the backend's own, that may call the API. */
  corsOrigins: (string | RegExp)[];
  /** The number of reverse proxies in front of the backend. */
  trustedProxyCount: number;
  /** 32 random bytes, from which the encryption and hashing keys are derived. */
  secretKey: Buffer;
  /** The OAuth client with which reviewers sign in to the console. */
  googleWebClientId: string;
  /** Lowercase email addresses of the support reviewers. */
  reviewerEmails: string[];
  /** Receives an SMS when no reviewer takes an SOS incident. In E.164 form. */
  onCallPhone: string;
  /** The address that the app shows to users who need support. */
  supportEmail: string;
  logLevel: LevelWithSilent;
}
