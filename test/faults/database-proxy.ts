import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { Client } from 'pg';

const LOOPBACK_HOST = '127.0.0.1';

function getServerAddress(databaseUrl) {
  const { host, port } = new Client(databaseUrl);
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
}

/** A TCP proxy on loopback in front of PostgreSQL. `url` reaches the same database through it. */
export async function startDatabaseProxy(databaseUrl) {
  const clients = new Set();
  let isOutage = false;
  let pendingCut;

  const server = createServer({ noDelay: true }, (client) => {
    if (isOutage) {
      client.resetAndDestroy();
      return;
    }
    const upstream = connect({ ...getServerAddress(databaseUrl), noDelay: true });
    function closeBothEnds() {
      clients.delete(client);
      client.destroy();
      upstream.end().resume();
    }
    clients.add(client);
    client.on('error', closeBothEnds).on('close', closeBothEnds).pipe(upstream);
    upstream.on('error', closeBothEnds).on('close', closeBothEnds).pipe(client);

    client.on('data', (bytes) => {
      if (!pendingCut || !bytes.includes(pendingCut.statementText)) return;
      closeBothEnds();
      pendingCut.resolve();
      pendingCut = undefined;
    });
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  const url = new URL(databaseUrl);
  url.host = `${LOOPBACK_HOST}:${server.address().port}`;
  url.search = '';

  function cutConnections() {
    for (const client of clients) client.resetAndDestroy();
    clients.clear();
  }

  return {
    url: url.href,
    cutConnections,

    /** Cuts the next connection that sends `statementText`. PostgreSQL runs it, but cannot reply. */
    cutAfterStatement: (statementText) =>
      new Promise((resolve) => (pendingCut = { statementText, resolve })),

    startOutage() {
      isOutage = true;
      cutConnections();
    },
    endOutage() {
      isOutage = false;
    },
    async stop() {
      cutConnections();
      await once(server.close(), 'close');
    },
  };
}
