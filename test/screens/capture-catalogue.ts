import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { writeContactSheets } from './contact-sheets';
import { visitScenes } from './visit-scenes';

/** Writes each scene's images and the contact sheets, prints the findings and returns their count. */
export async function captureCatalogue(environment, { outputDirectory, ...selection }) {
  const { scenes, variants } = selection;
  const getFilePath = (scene, variant) =>
    path.join(outputDirectory, variant.name, `${scene.name}.png`);
  const writtenPaths = new Set();
  let findingCount = 0;

  function printFinding(finding, scene, variant) {
    findingCount++;
    console.log(`${scene.name} (${variant.name}): ${finding}`);
  }

  await rm(outputDirectory, { recursive: true, force: true });
  for (const { name } of variants)
    await mkdir(path.join(outputDirectory, name), { recursive: true });

  await visitScenes(environment, {
    ...selection,
    onError: printFinding,
    async onShown(viewer, scene, variant) {
      for (const finding of await viewer.listFindings()) printFinding(finding, scene, variant);
      const filePath = getFilePath(scene, variant);
      await writeFile(filePath, await viewer.captureFullHeight(scene, variant));
      writtenPaths.add(filePath);
    },
  });

  for (const variant of variants) {
    const shots = scenes
      .map((scene) => ({ name: scene.name, filePath: getFilePath(scene, variant) }))
      .filter(({ filePath }) => writtenPaths.has(filePath));
    await writeContactSheets(shots, { outputDirectory, variantName: variant.name });
  }
  console.log(`${writtenPaths.size} images in ${outputDirectory}, with ${findingCount} findings.`);
  return findingCount;
}
