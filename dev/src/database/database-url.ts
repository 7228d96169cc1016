import { CommandError } from '@ekraah/backend/lib/command';
import { addDefaultRole } from '@ekraah/backend/lib/database-url';
import { readEnvironmentVariable } from '../setup/environment';

export const DATABASE_URL_FORMAT = 'postgresql://USER:PASSWORD@HOST:5432/ekraah_dev';

const DEFAULT_DATABASE_NAME = 'ekraah_dev';
const DEFAULT_SERVER_URL = 'postgresql://127.0.0.1:5432';
const SCHEME_PATTERN = /^postgres(ql)?:\/\//;
const INVALID_ESCAPE_PATTERN = /%(?![\da-f]{2})/i;

/** `DATABASE_URL`, or else a database on the local server, as the operating system's user. */
export function getDatabaseUrl(): string {
  const value = readEnvironmentVariable('DATABASE_URL', DEFAULT_SERVER_URL);
  if (!SCHEME_PATTERN.test(value) || INVALID_ESCAPE_PATTERN.test(value) || !URL.canParse(value)) {
    throw new CommandError(
      `DATABASE_URL is malformed: write it as ${DATABASE_URL_FORMAT}, with special characters in the password percent-encoded.`,
    );
  }
  return replaceDatabaseName(
    addDefaultRole(value),
    getDatabaseName(value) || DEFAULT_DATABASE_NAME,
  );
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${encodeURIComponent(databaseName)}`;
  return url.href;
}
