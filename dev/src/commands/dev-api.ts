import { startDevServer } from '../api/dev-server';
import { getDatabaseUrl } from '../database/database-url';
import { prepareDatabase } from '../database/provisioning';

const DEFAULT_PORT = 4000;

const databaseUrl = getDatabaseUrl();
await prepareDatabase(databaseUrl);
const server = await startDevServer({
  databaseUrl,
  port: Number(process.env.PORT ?? DEFAULT_PORT),
});
console.log(`Backend: ${server.url}`);

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void server.stop());
}
