import { getLaunchOptions } from '@ekraah/test/browser/chromium';
import { expect, test } from '@ekraah/test/browser/fixtures';
import { seedSceneData } from '../screens/data';
import { NAME_SETS } from '../screens/data/names';
import { listScenes } from '../screens/scenes';
import { VARIANTS } from '../screens/variants';
import { visitScenes } from '../screens/visit-scenes';

const TIMEOUT_MS = 1_200_000;

// Drawing maps in software would take most of the time, and no check reads them.
const launchOptions = getLaunchOptions();
test.use({
  launchOptions: { ...launchOptions, args: [...launchOptions.args, '--disable-3d-apis'] },
});

test('every screen is accessible and fits a small phone', async ({ backend, browser }) => {
  test.setTimeout(TIMEOUT_MS);
  const findings = [];

  await visitScenes(
    { browser, previewUrl: process.env.PREVIEW_URL, backendUrl: backend.url },
    {
      scenes: listScenes(await seedSceneData(backend, NAME_SETS.long)),
      variants: VARIANTS.filter(({ name }) => name === 'en-320'),
      workerCount: 2,
      async onShown(viewer, { name }) {
        findings.push(...(await viewer.listFindings()).map((finding) => `${name}: ${finding}`));
      },
    },
  );

  expect(findings).toEqual([]);
});
