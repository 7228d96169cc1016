import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { REPOSITORY_DIRECTORY } from './installation';

const DEVELOPMENT_PATTERNS = {
  'a /dev route': /\/dev\/(users|id-token|clock|payments|sms|faults|sample-data)/,
  'a test login': /test-meera|test-arjun|Meera Iyer|reviewer@example\.com/,
  'a stand-in': /ekraah-dev-issuer|ekraah development key|dev\.(orders|settings|sms)\b/,
};

async function readFiles(directory, extensionPattern) {
  const absoluteDirectory = path.join(REPOSITORY_DIRECTORY, directory);
  const fileNames = (await readdir(absoluteDirectory, { recursive: true })).filter((name) =>
    extensionPattern.test(name),
  );
  const contents = await Promise.all(
    fileNames.map((name) => readFile(path.join(absoluteDirectory, name), 'utf8')),
  );
  return contents.join('\n');
}

it.each(Object.entries(DEVELOPMENT_PATTERNS))(
  'recognises %s in the development source',
  async (_description, pattern) => {
    expect(pattern.test(await readFiles('dev/src', /\.tsx?$/))).toBe(true);
  },
);

describe.each([
  'backend/dist',
  'web/dist',
  'mobile/dist/_expo/static/js/android',
  'mobile/dist/_expo/static/js/ios',
])('%s', async (directory) => {
  const bundle = await readFiles(directory, /\.(js|html|map)$/);

  it('holds the product', () => {
    expect(bundle.includes('/auth/google')).toBe(true);
  });

  it.each(Object.entries(DEVELOPMENT_PATTERNS))('does not hold %s', (_description, pattern) => {
    expect(pattern.exec(bundle)?.[0]).toBeUndefined();
  });
});
