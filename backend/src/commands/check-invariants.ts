import { loadAdapters } from '../adapters/load-adapters';
import { checkInvariants, printInvariantReport } from '../features/invariants';
import { addGatewayTimeouts } from '../features/payments';
import { runCommand } from '../lib/command';
import { runWithDatabase } from '../lib/command-database';
import { readSettings } from '../lib/settings';

await runCommand(async () => {
  const { ADAPTERS_MODULE } = readSettings(['DATABASE_URL', 'ADAPTERS_MODULE']);
  const gateway = addGatewayTimeouts((await loadAdapters(ADAPTERS_MODULE)).payments);
  printInvariantReport(await runWithDatabase(({ db }) => checkInvariants(db, gateway)));
});
