import { once } from 'node:events';
import { dropDatabase } from '@ekraah/dev/database/provisioning';
import { exportPreview } from '@ekraah/dev/expo/expo-cli';
import { createPreviewRoutes } from '@ekraah/dev/preview-routes';
import express from 'express';
import { createTemplateDatabase } from '../databases';

/** Migrates a template database and serves the preview. Workers find both in the environment. */
export default async function setUpJourneys() {
  const templateUrl = await createTemplateDatabase();
  process.env.TEMPLATE_DATABASE_URL = templateUrl;
  let previewServer;

  async function tearDown() {
    previewServer?.close();
    await dropDatabase(templateUrl);
  }

  try {
    if (!process.env.PREVIEW_URL) {
      const app = createPreviewRoutes().use(express.static(await exportPreview()));
      previewServer = app.listen(0, '127.0.0.1');
      await once(previewServer, 'listening');
      process.env.PREVIEW_URL = `http://127.0.0.1:${previewServer.address().port}`;
    }
  } catch (error) {
    await tearDown();
    throw error;
  }
  return tearDown;
}
