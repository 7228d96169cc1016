import { userInfo } from 'node:os';

/** `DATABASE_URL`, or else a database on the local server, as the operating system's user. */
export function getDatabaseUrl(): string {
  const role = encodeURIComponent(userInfo().username);
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://127.0.0.1:5432/ekraah_dev');
  // pg and Prisma disagree about the default role, so the URL always names one.
  url.username ||= role;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${encodeURIComponent(databaseName)}`;
  return url.href;
}
