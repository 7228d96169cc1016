import { once } from 'node:events';
import { createServer } from 'node:net';
import { CommandError } from '@ekraah/backend/lib/command';
import { readEnvironmentVariable } from './environment';

export const LOOPBACK_HOST = '127.0.0.1';

const DEFAULT_PORTS = { PORT: 4000, PREVIEW_PORT: 8081 };
const MAX_PORT = 65_535;

/** Reads a port from the environment, and checks that `host` can listen on it. */
export async function readAvailablePort(
  variable: keyof typeof DEFAULT_PORTS,
  host: string,
): Promise<number> {
  const value = readEnvironmentVariable(variable, String(DEFAULT_PORTS[variable]));
  const port = Number(value);
  const rangeAdvice = `set ${variable} to a number from 1024 to ${MAX_PORT}`;
  if (!/^\d+$/.test(value) || port > MAX_PORT) {
    throw new CommandError(`"${value}" is not a port: ${rangeAdvice}.`);
  }

  const server = createServer();
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'EACCES') throw new CommandError(`Port ${port} is privileged: ${rangeAdvice}.`);
    if (code !== 'EADDRINUSE') throw error;
    throw new CommandError(
      `Port ${port} is in use: stop the process that listens on it, or run again with ${variable}=${port + 1}.`,
    );
  }

  await once(server.close(), 'close');
  return port;
}
