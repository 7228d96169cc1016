import { readFile } from 'node:fs/promises';
import { migrateDatabase } from '@ekraah/backend/lib/migrations';
import { Client, escapeIdentifier } from 'pg';
import { getDatabaseName, replaceDatabaseName } from './database-url';
import { diagnoseDatabaseError } from './diagnosis';

const MAINTENANCE_DATABASE = 'postgres';
const CONNECTION_TIMEOUT_MS = 30_000;
const DEV_SCHEMA_URL = new URL('dev-schema.sql', import.meta.url);

async function runWithClient<Result>(
  databaseUrl: string,
  operation: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await operation(client);
  } catch (error) {
    throw diagnoseDatabaseError(error, databaseUrl);
  } finally {
    await client.end();
  }
}

/** Runs `operation` on the server of `databaseUrl`, serialised with others for that database. */
function runMaintenance(
  databaseUrl: string,
  operation: (client: Client, databaseName: string) => Promise<unknown>,
): Promise<unknown> {
  return runWithClient(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE), async (client) => {
    const databaseName = getDatabaseName(databaseUrl);
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [databaseName]);
    return operation(client, databaseName);
  });
}

/** Creates the database if it is missing, migrates it, and adds the stand-ins' schema. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await runMaintenance(databaseUrl, async (client, databaseName) => {
    const existing = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (existing.rowCount === 0)
      await client.query(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
    await migrateDatabase(databaseUrl);
    const devSchema = await readFile(DEV_SCHEMA_URL, 'utf8');
    await runWithClient(databaseUrl, (databaseClient) => databaseClient.query(devSchema));
  });
}

export async function cloneDatabase(templateUrl: string, databaseUrl: string): Promise<void> {
  const template = escapeIdentifier(getDatabaseName(templateUrl));
  await runMaintenance(databaseUrl, (client, databaseName) =>
    client.query(`CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE ${template}`),
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenance(databaseUrl, (client, databaseName) =>
    client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`),
  );
}
