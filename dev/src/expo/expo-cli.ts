import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const PREVIEW_PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const PHONE_PROJECT_DIRECTORY = fileURLToPath(new URL('../../phone', import.meta.url));

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const WORKER_ARGUMENTS = ['--max-workers', '2'];
const READY_LINE_PATTERN = /Waiting on/;
const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // Otherwise each start tries to download React Native DevTools.
  EXPO_UNSTABLE_HEADLESS: '1',
};

interface MetroOptions {
  projectDirectory: string;
  hostType: 'localhost' | 'lan';
  port: number;
  backendPort: number;
}

/** Starts Expo's development server as a child process that shares this one's terminal. */
export function startMetro({ projectDirectory, hostType, port, backendPort }: MetroOptions) {
  const child = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--host', hostType, '--port', String(port), ...WORKER_ARGUMENTS],
    {
      cwd: projectDirectory,
      env: { ...EXPO_ENVIRONMENT, BACKEND_PORT: String(backendPort) },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(child, 'exit');
  const ready = new Promise<void>((resolve) => {
    let isReady = false;
    createInterface(child.stdout).on('line', (line) => {
      // Expo's banner is omitted, since the caller prints the addresses.
      if (isReady) console.log(line);
      isReady ||= READY_LINE_PATTERN.test(line);
      if (isReady) resolve();
    });
  });

  return {
    ready,
    exited,
    /** Resolves to the exit code, which is null if a signal ended the process. */
    async stop() {
      child.kill();
      await exited;
      return child.exitCode;
    },
  };
}

export interface ExportOptions {
  /** As in a release. Otherwise the export is quicker, and its stack traces are readable. */
  isMinified?: boolean;
}

/** Builds the browser preview for production as static files, and returns their directory. */
export async function exportPreview({ isMinified }: ExportOptions = {}): Promise<string> {
  const outputDirectory = join(PREVIEW_PROJECT_DIRECTORY, 'dist');
  const options = ['--platform', 'web', '--output-dir', outputDirectory];
  if (!isMinified) options.push('--no-minify');
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export', ...options, ...WORKER_ARGUMENTS],
    { cwd: PREVIEW_PROJECT_DIRECTORY, env: EXPO_ENVIRONMENT },
  );
  return outputDirectory;
}
