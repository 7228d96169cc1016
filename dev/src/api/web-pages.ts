import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Context } from '@ekraah/backend/lib/context';
import { createWebRouter } from '@ekraah/backend/transport/web-router';
import { Router } from 'express';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../../..');

// Vite writes each page at its path relative to the root.
const CONSOLE_PAGE = 'dev/console/index.html';
const SHARED_TRIP_PAGE = 'web/shared-trip.html';

/** Serves the web pages, with the console's test logins. The first request for one builds them. */
export function createDevWebPages(context: Context) {
  const outputDirectory = path.join(tmpdir(), `ekraah-web-${randomUUID()}`);
  let pendingBuilder: ReturnType<typeof startBuilder> | undefined;

  const router = Router()
    .use(['/admin', '/trip'], async (_request, _response, next) => {
      pendingBuilder ??= startBuilder(outputDirectory);
      await (await pendingBuilder).waitForBuild();
      next();
    })
    .use(
      createWebRouter(context, {
        assetsDirectory: path.join(outputDirectory, 'assets'),
        consolePage: path.join(outputDirectory, CONSOLE_PAGE),
        sharedTripPage: path.join(outputDirectory, SHARED_TRIP_PAGE),
      }),
    );

  return {
    router,
    async stop() {
      await (await pendingBuilder)?.stop();
      await rm(outputDirectory, { recursive: true, force: true });
    },
  };
}

/** Builds the pages, and builds them again whenever one of their sources changes. */
async function startBuilder(outputDirectory: string) {
  // Most dev backends belong to tests that never open a page.
  const { build } = await import('vite');
  const watcher = await build({
    configFile: path.join(ROOT_DIRECTORY, 'web/vite.config.ts'),
    root: ROOT_DIRECTORY,
    logLevel: 'warn',
    build: {
      outDir: outputDirectory,
      emptyOutDir: false,
      rolldownOptions: { input: { console: path.join(ROOT_DIRECTORY, CONSOLE_PAGE) } },
      watch: { exclude: '**/node_modules/**' },
    },
  });
  if (!('on' in watcher)) throw new Error('Vite returned no watcher, although build.watch is set');

  const buildEvents = new EventEmitter();
  let isBuilding = true;
  watcher.on('event', ({ code }) => {
    isBuilding = code !== 'END';
    buildEvents.emit(code);
  });
  return {
    async waitForBuild() {
      if (isBuilding) await once(buildEvents, 'END');
    },
    stop: () => watcher.close(),
  };
}
