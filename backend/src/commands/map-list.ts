import { toIndiaDate } from '@ekraah/core/time';
import { listRegions } from '../features/map-import';
import { NETWORK_FORMAT_VERSION } from '../features/routing';
import { runCommand } from '../lib/command';
import { runWithDatabase } from '../lib/command-database';

await runCommand(async () => {
  const regions = await runWithDatabase(({ db }) => listRegions(db));
  if (regions.length === 0) console.log('No region is imported. Routes use the bundled corridors.');
  for (const { name, roadKm, placeCount, importedAt, formatVersion } of regions) {
    const content = `${Math.round(roadKm)} km of roads, ${placeCount} places`;
    const note = formatVersion === NETWORK_FORMAT_VERSION ? '' : ' (old format: import it again)';
    console.log(`${name}: ${content}, imported on ${toIndiaDate(importedAt)}${note}`);
  }
});
