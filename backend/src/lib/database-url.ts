import { userInfo } from 'node:os';

/** Names the operating system's user as the role, like psql. pg and Prisma have other defaults. */
export function addDefaultRole(databaseUrl: string): string {
  if (!URL.canParse(databaseUrl)) return databaseUrl;
  const url = new URL(databaseUrl);
  url.username ||= encodeURIComponent(userInfo().username);
  return url.href;
}
