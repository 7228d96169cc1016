import { spawnDevApi } from '@ekraah/dev/api/dev-api-process';
import { createDevClient } from './dev-client';

/** Starts the dev backend as a child process. The caller must call `stop`. */
export async function startBackendProcess(databaseUrl, options = {}) {
  const backend = await spawnDevApi(databaseUrl, options);
  return { ...createDevClient(backend.url), ...backend };
}
