import { CommandError } from '@ekraah/backend/lib/command';
import { DATABASE_URL_FORMAT } from './database-url';

const UNREACHABLE_CODES = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'EHOSTUNREACH', 'ENOENT'];
const INVALID_AUTHORIZATION = '28000';
const INVALID_PASSWORD = '28P01';
const INSUFFICIENT_PRIVILEGE = '42501';

// pg raises these errors itself, without a code.
const NO_RESPONSE_PATTERN = /^timeout expired|^Connection terminated/;
const MISSING_PASSWORD_PATTERN = /client password must be/;

/** Converts a known failure to reach or use the server into a `CommandError`. Returns others as is. */
export function diagnoseDatabaseError(error: unknown, databaseUrl: string): unknown {
  if (!(error instanceof Error)) return error;
  const advice = getAdvice(error, new URL(databaseUrl));
  return advice ? new CommandError(advice, { cause: error }) : error;
}

function getAdvice({ code = '', message }: NodeJS.ErrnoException, url: URL): string | undefined {
  const role = decodeURIComponent(url.username);
  const setUrl = `set DATABASE_URL=${DATABASE_URL_FORMAT}`;

  if (UNREACHABLE_CODES.includes(code) || NO_RESPONSE_PATTERN.test(message)) {
    return `No PostgreSQL server answers at ${url.host}: start it (\`sudo service postgresql start\` on Linux, \`brew services start postgresql\` on macOS), or ${setUrl} to use another.`;
  }
  if (code === INVALID_PASSWORD || MISSING_PASSWORD_PATTERN.test(message)) {
    // A server that asks for a password does not reveal whether the role exists.
    return `PostgreSQL needs the correct password for role "${role}": set DATABASE_URL=postgresql://${url.username}:PASSWORD@${url.host}/ekraah_dev, after \`sudo -u postgres createuser --createdb --pwprompt ${role}\` if the role is missing.`;
  }
  if (code === INVALID_AUTHORIZATION && message.includes('does not exist')) {
    return `PostgreSQL has no role "${role}": create it with \`sudo -u postgres createuser --createdb ${role}\`, or ${setUrl} to use another.`;
  }
  if (code === INVALID_AUTHORIZATION) {
    return `PostgreSQL refused role "${role}" (${message}): allow it in pg_hba.conf, or ${setUrl} to use another.`;
  }
  if (code === INSUFFICIENT_PRIVILEGE && message.includes('create database')) {
    return `Role "${role}" may not create databases: allow it with \`sudo -u postgres psql -c 'ALTER ROLE "${role}" CREATEDB'\`.`;
  }
  return undefined;
}
