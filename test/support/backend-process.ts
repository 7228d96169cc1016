import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';
import { createDevClient } from './dev-client';

const DEV_API_PATH = createRequire(import.meta.url).resolve('@ekraah/dev/commands/dev-api');

/** Starts the dev backend as a child process. The caller must call `stop`. */
export async function startBackendProcess(databaseUrl, { port = 0 } = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', DEV_API_PATH], {
    env: { ...process.env, DATABASE_URL: databaseUrl, PORT: String(port) },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const match = /^Backend: +(\S+)/.exec(line);
      if (match) resolve(match[1]);
    });
    void exited.then(([code]) =>
      reject(new Error(`The backend exited with code ${code} before it was ready`)),
    );
  });

  return {
    ...createDevClient(url),
    pid: child.pid,
    /** Resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exited;
      return exitCode;
    },
  };
}
