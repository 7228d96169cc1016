import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { startMapBackend } from '@ekraah/test/maps';
import { expect, it } from 'vitest';

const backend = await startMapBackend();

const MAP = { nodes: { a: [0, 0], b: [2, 0] }, ways: { ab: {} } };

function runMapCommand(name, ...args) {
  const script = path.join(import.meta.dirname, `map-${name}.ts`);
  return promisify(execFile)(process.execPath, ['--import', 'tsx', script, ...args], {
    env: { ...process.env, DATABASE_URL: backend.databaseUrl, INIT_CWD: backend.directory },
  });
}

it('imports a file relative to the directory in which npm was run', async () => {
  await backend.writeMap(MAP, 'extract.osm.pbf');
  const { stdout } = await runMapCommand('import', 'extract.osm.pbf', '--name', 'Thar');
  expect(stdout).toContain('Imported "thar": 2 km of roads');
});

it('fails with one sentence for a missing file', async () => {
  await expect(runMapCommand('import', 'missing.osm.pbf')).rejects.toMatchObject({
    code: 1,
    stderr: `${path.join(backend.directory, 'missing.osm.pbf')} does not exist, or is not a file.\n`,
  });
});

it('lists the imported regions', async () => {
  await backend.importMap(MAP, 'thar.osm.pbf');
  const { stdout } = await runMapCommand('list');
  expect(stdout).toBe('thar: 2 km of roads, 0 places, imported on 2027-01-10\n');
});

it('removes a region', async () => {
  await backend.importMap(MAP, 'thar.osm.pbf');
  await runMapCommand('remove', 'thar');
  expect(await backend.db.mapRegion.count()).toBe(0);
});
