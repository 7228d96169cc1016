import { startTestBackend } from '@ekraah/test/backend';
import { createStartedRide } from '@ekraah/test/booking-scenarios';
import { getContactLinkToken, raiseSos } from '@ekraah/test/safety';
import { expect, it } from 'vitest';

const backend = await startTestBackend();
const { anonymous } = backend;

async function openSosPage(riderName) {
  const { rider, ride } = await createStartedRide(backend);
  await backend.db.user.update({ where: { id: rider.id }, data: { name: riderName } });
  await raiseSos(rider, ride, { lat: 18.5987, lng: 73.7688 });
  const page = await anonymous.get(`/trip/${await getContactLinkToken(backend, rider)}`);
  return { status: page.status, html: page.body.toString() };
}

it.each([
  ['/admin', 200],
  ['/admin/cases/1', 200],
  ['/trip/unknown-token', 404],
])('serves %s with status %i and its script', async (path, expectedStatus) => {
  const page = await anonymous.get(path);

  const [, scriptPath] = /<script[^>]* src="([^"]+)"/.exec(page.body.toString());

  expect(page.status).toBe(expectedStatus);
  expect((await anonymous.get(scriptPath)).headers.get('Content-Type')).toContain('javascript');
});

it("puts the position of an SOS in the page's HTML", async () => {
  expect(await openSosPage('Meera Iyer')).toEqual({
    status: 200,
    html: expect.stringMatching(/SOS: Meera needs help.*Last position: 18\.59870, 73\.76880/),
  });
});

it("escapes the sender's name in the page's HTML", async () => {
  expect((await openSosPage('<b>$&')).html).toContain('SOS: &lt;b>$&amp; needs help');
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
