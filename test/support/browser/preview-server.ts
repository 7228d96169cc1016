import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { exportPreview, type ExportOptions } from '@ekraah/dev/expo/expo-cli';
import { createPreviewRoutes } from '@ekraah/dev/preview-routes';
import express from 'express';

/** Exports and serves the preview, unless `PREVIEW_URL` names one that is already running. */
export async function servePreview(
  options?: ExportOptions,
): Promise<{ url: string; stop: () => void }> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop: () => undefined };

  const app = createPreviewRoutes().use(express.static(await exportPreview(options)));
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}
