import { parseArgs } from 'node:util';
import { SingleBar } from 'cli-progress';
import { systemClock } from '../adapters/clock';
import { importRegion } from '../features/map-import';
import { CommandError, resolveUserPath, runCommand } from '../lib/command';
import { runWithDatabase } from '../lib/command-database';

const USAGE = 'Usage: npm run map:import -- FILE.osm.pbf [--name REGION]';

function parseArguments(): { filePath: string; name?: string } {
  const parsed = parseArgs({ options: { name: { type: 'string' } }, allowPositionals: true });
  const [file, ...extraArguments] = parsed.positionals;
  const { name } = parsed.values;
  if (!file || extraArguments.length > 0 || name?.trim() === '') throw new CommandError(USAGE);
  return { filePath: resolveUserPath(file), name };
}

await runCommand(async () => {
  const options = parseArguments();
  const progressBar = new SingleBar({ format: '[{bar}] {percentage}% {stage}', noTTYOutput: true });
  let currentStage: string | undefined;

  function showProgress(stage: string, fraction: number): void {
    if (stage !== currentStage) {
      progressBar.stop();
      progressBar.start(1, 0, { stage });
      currentStage = stage;
    }
    progressBar.update(fraction);
  }

  const { name, roadKm, placeCount } = await runWithDatabase(({ db }) =>
    importRegion(db, { ...options, importedAt: systemClock.now(), onProgress: showProgress }),
  ).finally(() => progressBar.stop());
  console.log(`Imported "${name}": ${Math.round(roadKm)} km of roads and ${placeCount} places.`);
  console.log('Running backends start using it within a few seconds.');
});
