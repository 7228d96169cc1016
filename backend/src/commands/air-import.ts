import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { toIndiaTime } from '@ekraah/core/time';
import { systemClock } from '../adapters/clock';
import { DATE_ORDERS, parseAirFeed, storeAirReadings } from '../features/air';
import { CommandError, resolveUserPath, runCommand } from '../lib/command';
import { runWithDatabase } from '../lib/command-database';

const USAGE = `Usage: npm run air:import -- FILE [--date-order ${DATE_ORDERS.join('|')}]`;

async function readTextFile(filePath: string): Promise<string> {
  try {
    return new TextDecoder().decode(await readFile(resolveUserPath(filePath)));
  } catch (error) {
    throw new CommandError(`${filePath} cannot be read. ${String(error)}`);
  }
}

await runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'date-order': { type: 'string' } },
  });
  const [filePath] = positionals;
  const dateOrder = DATE_ORDERS.find((order) => order === values['date-order']);
  if (!filePath || positionals.length > 1 || dateOrder !== values['date-order'])
    throw new CommandError(USAGE);

  const readings = parseAirFeed(await readTextFile(filePath), dateOrder);
  await runWithDatabase(({ db }) => storeAirReadings({ db, clock: systemClock }, readings));

  const newest = readings.reduce((a, b) => (b.measuredAt > a.measuredAt ? b : a));
  const newestTime = toIndiaTime(newest.measuredAt).toFormat('d MMM yyyy HH:mm');
  console.log(
    `Imported ${readings.length} station readings. The newest is from ${newestTime} IST.`,
  );
});
