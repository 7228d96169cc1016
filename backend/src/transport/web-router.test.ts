import { startTestBackend } from '@ekraah/test/backend';
import { expect, it } from 'vitest';

const { anonymous } = await startTestBackend();

it.each(['/admin', '/admin/cases/1', '/trip/token'])('serves %s with its script', async (path) => {
  const page = await anonymous.get(path);

  const [, scriptPath] = /<script[^>]* src="([^"]+)"/.exec(page.body.toString());

  expect(page.status).toBe(200);
  expect((await anonymous.get(scriptPath)).headers.get('Content-Type')).toContain('javascript');
});

it("keeps a trip's token from search engines, caches and other sites", async () => {
  const { headers } = await anonymous.get('/trip/token');

  expect(Object.fromEntries(headers)).toMatchObject({
    'x-robots-tag': 'noindex, nofollow',
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'content-security-policy': expect.not.stringContaining('https:'),
  });
});

it("lets the console use Google's sign-in", async () => {
  const { headers } = await anonymous.get('/admin');

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-security-policy': expect.stringContaining(
      "script-src 'self' https://accounts.google.com/gsi/client;",
    ),
    'cross-origin-opener-policy': 'same-origin-allow-popups',
    'referrer-policy': 'strict-origin-when-cross-origin',
  });
});
