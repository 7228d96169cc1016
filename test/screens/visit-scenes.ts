import { LANGUAGES } from '@ekraah/core/i18n';
import { openAppHost, openWebHost } from './browser/hosts';
import { openSceneViewer } from './browser/scene-viewer';

/**
 * Shows each of `scenes` in each of `variants`, and awaits `onShown(viewer, scene, variant)`. A
 * scene that fails to open goes to `onError(error, scene, variant)`. `environment` holds the
 * `browser`, the `previewUrl` and the `backendUrl`.
 */
export async function visitScenes(
  environment,
  { scenes, variants, workerCount = 1, onShown, onError = throwSceneError },
) {
  // Variants of one language share an opened scene. A user's language is saved to their account,
  // so the languages take turns.
  const tasks = LANGUAGES.map((code) => variants.filter(({ language }) => language === code))
    .filter((group) => group.length > 0)
    .flatMap((group) => scenes.map((scene) => ({ scene, group })));

  async function runTask(viewer, { scene, group }) {
    await viewer.openScene(scene, group[0]);
    for (const variant of group) {
      await viewer.applyVariant(scene, variant);
      await onShown(viewer, scene, variant);
    }
  }

  async function runWorker() {
    const viewers = new Map();
    for (let task = tasks.shift(); task; task = tasks.shift()) {
      const { scene, group } = task;
      const openHost = scene.path ? openWebHost : openAppHost;
      if (!viewers.has(openHost))
        viewers.set(openHost, await openSceneViewer(openHost, environment));
      await runTask(viewers.get(openHost), task).catch((error) => onError(error, scene, group[0]));
    }
    for (const { page } of viewers.values()) await page.context().close();
  }

  await Promise.all(Array.from({ length: workerCount }, runWorker));
}

function throwSceneError(cause, scene) {
  throw new Error(`The scene ${scene.name} failed to open`, { cause });
}
