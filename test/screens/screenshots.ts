import path from 'node:path';
import { parseArgs } from 'node:util';
import { CommandError, runCommand } from '@ekraah/backend/lib/command';
import { runWithPreview } from '@ekraah/bench/lib/preview';
import { createDevClient } from '../support/dev-client';
import { captureCatalogue } from './capture-catalogue';
import { seedSceneData } from './data';
import { NAME_SETS } from './data/names';
import { writeNativeFixtures } from './native-fixtures';
import { writeReadmeStrip } from './readme-strip';
import { listScenes } from './scenes';
import { VARIANTS } from './variants';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const WORKER_COUNT = 3;

function filterByName(items, option, pattern) {
  const matches = items.filter(({ name }) => new RegExp(pattern).test(name));
  if (matches.length > 0) return matches;
  const names = items.map(({ name }) => name).join(', ');
  throw new CommandError(`--${option} ${pattern} matches none of: ${names}`);
}

await runCommand(async () => {
  const { values: options } = parseArgs({
    options: {
      name: { type: 'string', default: '' },
      variant: { type: 'string', default: '' },
      'short-names': { type: 'boolean' },
      readme: { type: 'boolean' },
      fixtures: { type: 'boolean' },
    },
  });
  const variants = filterByName(VARIANTS, 'variant', options.variant);
  const hasShortNames = options['short-names'] || options.readme || options.fixtures;

  await runWithPreview(async (environment) => {
    const backend = createDevClient(environment.backendUrl);
    const data = await seedSceneData(backend, hasShortNames ? NAME_SETS.short : NAME_SETS.long);
    const scenes = listScenes(data);
    if (options.readme) await writeReadmeStrip(environment, scenes);
    if (options.fixtures) await writeNativeFixtures(environment, scenes);
    if (options.readme || options.fixtures) return;

    const findingCount = await captureCatalogue(environment, {
      scenes: filterByName(scenes, 'name', options.name),
      variants,
      workerCount: WORKER_COUNT,
      outputDirectory: OUTPUT_DIRECTORY,
    });
    if (findingCount > 0) process.exitCode = 1;
  });
});
