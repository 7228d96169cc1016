import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { getDatabaseUrl } from '../database/database-url';
import { prepareDatabase } from '../database/provisioning';
import { LOOPBACK_HOST, readAvailablePort } from '../setup/ports';

const ROOT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));

afterEach(() => vi.unstubAllEnvs());

async function startTcpServer(onConnection?) {
  const server = createServer(onConnection);
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  onTestFinished(() => void server.close());
  return { server, port: server.address().port };
}

/** A server that answers the startup message with a PostgreSQL ErrorResponse. Returns its URL. */
async function startRefusingDatabase(code, message) {
  const fields = Buffer.from(`SFATAL\0C${code}\0M${message}\0\0`);
  const header = Buffer.from('E\0\0\0\0');
  header.writeInt32BE(fields.length + 4, 1);
  const { port } = await startTcpServer((socket) => {
    socket.once('data', () => socket.end(Buffer.concat([header, fields])));
  });
  return `postgresql://asha:secret@${LOOPBACK_HOST}:${port}/ekraah_dev`;
}

function runFailingScript(script, environment) {
  return promisify(execFile)('npm', ['run', '--silent', script], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
  }).catch((error) => error);
}

describe('preparing the database', () => {
  it('says how to start a server that does not answer', async () => {
    const { server, port } = await startTcpServer();
    await once(server.close(), 'close');

    await expect(prepareDatabase(`postgresql://asha@${LOOPBACK_HOST}:${port}/app`)).rejects.toThrow(
      `No PostgreSQL server answers at ${LOOPBACK_HOST}:${port}: start it`,
    );
  });

  it.each([
    ['password authentication failed', '28P01', 'DATABASE_URL=postgresql://asha:PASSWORD@'],
    ['role "asha" does not exist', '28000', 'createuser --createdb asha'],
    ['no pg_hba.conf entry for host', '28000', 'allow it in pg_hba.conf'],
    ['permission denied to create database', '42501', 'ALTER ROLE "asha" CREATEDB'],
  ])('gives the fix for: %s', async (message, code, expectedFix) => {
    const databaseUrl = await startRefusingDatabase(code, message);

    await expect(prepareDatabase(databaseUrl)).rejects.toThrow(expectedFix);
  });
});

describe('DATABASE_URL', () => {
  it.each([
    'localhost:5432/app',
    'mysql://localhost/app',
    'postgresql://asha:pass#word@localhost/app',
    'postgresql://asha:100%@localhost/app',
    'postgresql://localhost:port/app',
  ])('is rejected with the expected format: %s', (value) => {
    vi.stubEnv('DATABASE_URL', value);

    expect(getDatabaseUrl).toThrow('DATABASE_URL is malformed: write it as postgresql://USER');
  });

  it('gets the default database name when it has none', () => {
    vi.stubEnv('DATABASE_URL', 'postgres://asha@localhost:5433');

    expect(getDatabaseUrl()).toBe('postgres://asha@localhost:5433/ekraah_dev');
  });
});

describe('a port setting', () => {
  it('names its variable when the port is in use', async () => {
    const { port } = await startTcpServer();
    vi.stubEnv('PREVIEW_PORT', String(port));

    await expect(readAvailablePort('PREVIEW_PORT', LOOPBACK_HOST)).rejects.toThrow(
      new RegExp(`^Port ${port} is in use: .* PREVIEW_PORT=\\d+\\.$`),
    );
  });

  it.each(['http', '-1', '80.5', '70000'])(
    'is rejected with the valid range: %s',
    async (value) => {
      vi.stubEnv('PORT', value);

      await expect(readAvailablePort('PORT', LOOPBACK_HOST)).rejects.toThrow('from 1024 to 65535');
    },
  );
});

it.each(['dev', 'dev:api', 'test'])('npm run %s exits with only the fix', async (script) => {
  const databaseUrl = await startRefusingDatabase('28000', 'role "asha" does not exist');

  const { code, stderr } = await runFailingScript(script, { DATABASE_URL: databaseUrl });

  expect({ code, stderr }).toEqual({
    code: 1,
    stderr: expect.stringMatching(/^PostgreSQL has no role "asha": [^\n]+\n$/),
  });
});
