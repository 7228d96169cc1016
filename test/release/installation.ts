import { execFile } from 'node:child_process';
import { cp, mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../..');

// The same list as in docs/deploying.md.
const RELEASE_PATHS = [
  'package.json',
  'package-lock.json',
  'core/package.json',
  'backend/package.json',
  'backend/prisma.config.ts',
  'backend/prisma',
  'backend/data',
  'backend/dist',
  'web/dist',
];

/** The environment of an operator's shell, without what npm and Vitest add for this test run. */
export function getShellEnvironment() {
  return Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) =>
        !/^(npm_config_local_prefix|INIT_CWD|NODE_ENV|NODE_PATH|DATABASE_URL)$/.test(name),
    ),
  );
}

export function runNpm(directory, args, settings = {}) {
  return promisify(execFile)('npm', args, {
    cwd: directory,
    env: { ...getShellEnvironment(), ...settings },
    maxBuffer: Infinity,
  });
}

/** Copies the build to a temporary directory, and installs only its production dependencies. */
export async function installRelease() {
  const directory = await mkdtemp(path.join(tmpdir(), 'ekraah-release-'));
  for (const releasePath of RELEASE_PATHS) {
    await cp(path.join(REPOSITORY_DIRECTORY, releasePath), path.join(directory, releasePath), {
      recursive: true,
    });
  }
  await cp(path.join(import.meta.dirname, 'adapters.js'), path.join(directory, 'adapters.js'));
  await runNpm(directory, ['ci', '--omit=dev', '--prefer-offline']);
  return directory;
}
