import { dropDatabase } from '@ekraah/dev/database/provisioning';
import { createTemplateDatabase } from '../databases';
import { servePreview } from './preview-server';

/** Migrates a template database and serves the preview. Workers find both in the environment. */
export default async function setUpJourneys() {
  const templateUrl = await createTemplateDatabase();
  process.env.TEMPLATE_DATABASE_URL = templateUrl;
  let previewServer;

  async function tearDown() {
    previewServer?.stop();
    await dropDatabase(templateUrl);
  }

  try {
    previewServer = await servePreview();
    process.env.PREVIEW_URL = previewServer.url;
  } catch (error) {
    await tearDown();
    throw error;
  }
  return tearDown;
}
