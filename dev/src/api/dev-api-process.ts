import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const DEV_API_PATH = fileURLToPath(new URL('../commands/dev-api.ts', import.meta.url));

export type DevApiProcess = Awaited<ReturnType<typeof spawnDevApi>>;

/** Starts the dev backend as a child process. The caller must call `stop`. */
export async function spawnDevApi(databaseUrl: string, { port = 0 } = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', DEV_API_PATH], {
    env: { ...process.env, DATABASE_URL: databaseUrl, PORT: String(port) },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = new Promise<number | null>((resolve) => child.once('exit', resolve));

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /^Backend: +(\S+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    void exited.then((code) =>
      reject(new Error(`The backend exited with code ${String(code)} before it was ready`)),
    );
  });

  return {
    url,
    /** Resolves to the exit code. */
    stop: (signal: NodeJS.Signals = 'SIGTERM') => {
      child.kill(signal);
      return exited;
    },
  };
}
