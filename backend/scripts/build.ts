import { readdir, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import packageJson from '../package.json';

const OUTPUT_DIRECTORY = 'dist';

const commandFiles = (await readdir('src/commands')).filter((file) => !file.endsWith('.test.ts'));

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', ...commandFiles.map((file) => `src/commands/${file}`)],
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  sourcesContent: false,
  // core is TypeScript source, so it is the one dependency that Node cannot load by itself.
  external: Object.keys(packageJson.dependencies).filter((name) => name !== '@ekraah/core'),
});
