import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getNavigationState } from './scenes/scene';
import { SCENE_TIME } from './data/seeder';
import { STANDARD_VARIANT } from './variants';
import { visitScenes } from './visit-scenes';

const OUTPUT_PATH = path.join(import.meta.dirname, '../../mobile/test/screen-fixtures.json');

/**
 * Records the first scene of each of the app's screens, for Jest to render with the native device:
 * its route, its heading, and the responses that its user received.
 */
export async function writeNativeFixtures(environment, scenes) {
  const firstScenes = scenes.filter(
    (scene) => scene.screen && scene === scenes.find(({ screen }) => screen === scene.screen),
  );
  const fixtures = { serverTime: SCENE_TIME, screens: {}, responsesByUserId: {} };

  await visitScenes(environment, {
    scenes: firstScenes,
    variants: [STANDARD_VARIANT],
    async onShown({ page, readResponses }, scene) {
      const userId = scene.user.id;
      fixtures.screens[scene.screen] = {
        userId,
        route: getNavigationState(scene).routes.at(-1),
        heading: await page.getByRole('heading').first().textContent(),
      };
      fixtures.responsesByUserId[userId] = {
        ...fixtures.responsesByUserId[userId],
        ...(await readResponses()),
      };
    },
  });
  await writeFile(OUTPUT_PATH, `${JSON.stringify(fixtures)}\n`);
  console.log(`Wrote ${OUTPUT_PATH}`);
}
