import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { CommandError } from '../lib/command';

export interface ListenAddress {
  host: string;
  port: number;
}

/** Returns the port, which the system chooses if `port` is 0. */
export async function startListening(
  server: Server,
  { host, port }: ListenAddress,
  portSettingName: string,
): Promise<number> {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new CommandError(`${portSettingName} cannot be used: ${String(error)}`);
  }
  return (server.address() as AddressInfo).port;
}

/** `Server.close` ends only idle connections, so a busy client could otherwise keep one forever. */
export function disableKeepAlive(server: Server): void {
  server.keepAliveTimeout = 1;
  server.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
}
