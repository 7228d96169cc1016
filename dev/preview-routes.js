import { createRequire } from 'node:module';
import express from 'express';

const require = createRequire(import.meta.url);

const PACKAGE_FILES = {
  '/maplibre-gl-worker.mjs': require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'),
  '/inter.woff2': require.resolve('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2'),
};

/** What the preview page loads at run time. Metro and the journeys' static server both mount it. */
export function createPreviewRoutes(backendPort) {
  const app = express();
  app.get('/preview-config.json', (_request, response) => response.json({ backendPort }));
  for (const [urlPath, filePath] of Object.entries(PACKAGE_FILES)) {
    app.get(urlPath, (_request, response) => response.sendFile(filePath, { dotfiles: 'allow' }));
  }
  return app;
}
