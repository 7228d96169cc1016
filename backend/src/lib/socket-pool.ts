import { Client, type Pool } from 'pg';
import { createPool, getConnectionConfig } from './database';

/**
 * The two connections of the Socket.IO adapter, which calls `connect` to listen and `query` to
 * publish. A plain pool would fill up: the adapter never releases a dropped listener, reconnects
 * twice if one drops during LISTEN, and keeps reconnecting if it is closed during an outage.
 */
export function createSocketPool(databaseUrl: string, onError: (error: Error) => void): Pool {
  // More publishers would reorder events.
  const publisher = createPool(databaseUrl, { max: 1 }, onError);
  let listener: Client | undefined;
  let isEnded = false;

  async function connectListener() {
    // The adapter retries after a rejection, so only a promise that stays pending ends its loop.
    if (listener || isEnded) return new Promise<never>(() => undefined);

    const client = new Client(getConnectionConfig(databaseUrl));
    const clearListener = () => {
      if (listener === client) listener = undefined;
    };
    listener = client.on('error', onError).once('end', clearListener);
    try {
      await client.connect();
    } catch (error) {
      clearListener();
      throw error;
    }
    return Object.assign(client, { release: () => undefined });
  }

  async function endConnections(): Promise<void> {
    isEnded = true;
    await Promise.all([listener?.end(), publisher.end()]);
  }

  const pool = {
    connect: connectListener,
    query: publisher.query.bind(publisher),
    end: endConnections,
  };
  return pool as unknown as Pool;
}
