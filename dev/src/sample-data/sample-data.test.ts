import { addMilliseconds, DAY_MS, MINUTE_MS } from '@ekraah/core/time';
import { requireSuccess } from '@ekraah/test/api-client';
import { startTestBackend } from '@ekraah/test/backend';
import { toTripEndsQuery } from '@ekraah/test/search';
import { TEST_START_TIME } from '@ekraah/test/start-time';
import { beforeAll, describe, expect, it } from 'vitest';
import { TEST_LOGINS } from '../test-logins/accounts';
import { SAMPLE_PLACES } from './places';
import { SAMPLE_ROUTES } from './routes';

const SEEDING_TIMEOUT_MS = 5 * MINUTE_MS;

const backend = await startTestBackend();
const addSampleData = () => requireSuccess(backend.anonymous.post('/dev/sample-data'));
const listItems = async (user, path, query) => (await requireSuccess(user.get(path, query))).items;

beforeAll(async () => {
  await backend.setClock(TEST_START_TIME);
  await backend.setPaymentBehaviour({ outcome: 'fail' });
  await addSampleData();
}, SEEDING_TIMEOUT_MS);

describe.each(
  Object.values(SAMPLE_ROUTES).map(({ segment }) => [segment.from.label, segment.to.label]),
)('the suggested search from %s to %s', (fromText, toText) => {
  /** The offsets from now at which the first suggestions for the typed names match no ride. */
  async function findUnmatchedOffsets(stepMs, endMs) {
    const rider = await backend.createUser();
    const [from] = await listItems(rider, '/places', { q: fromText });
    const [to] = await listItems(rider, '/places', { q: toText });
    const points = { fromLat: from.lat, fromLng: from.lng, toLat: to.lat, toLng: to.lng };
    const unmatchedOffsets = [];
    for (let offsetMs = 0; offsetMs < endMs; offsetMs += stepMs) {
      const at = addMilliseconds(new Date(TEST_START_TIME), offsetMs).toISOString();
      const matches = await listItems(rider, '/rides/search', { ...points, at });
      if (matches.length === 0) unmatchedOffsets.push(offsetMs);
    }
    return unmatchedOffsets;
  }

  it('matches at any time in the next 24 hours', async () => {
    expect(await findUnmatchedOffsets(20 * MINUTE_MS, DAY_MS)).toEqual([]);
  });

  it('matches at any hour of the week', async () => {
    expect(await findUnmatchedOffsets(97 * MINUTE_MS, 6.9 * DAY_MS)).toEqual([]);
  });
});

it.each(Object.entries(SAMPLE_ROUTES))('offers return rides on %s', async (_name, { segment }) => {
  const rider = await backend.createUser();
  const at = addMilliseconds(new Date(TEST_START_TIME), DAY_MS).toISOString();
  const query = { ...toTripEndsQuery(segment.to, segment.from), at, toleranceMin: 60 };

  expect(await listItems(rider, '/rides/search', query)).not.toEqual([]);
});

describe('the test logins', () => {
  it.each([
    ['verifiedRider', 'upcoming', ['confirmed', 'requested']],
    ['verifiedRider', 'past', ['dropped']],
    ['verifiedRider', 'cancelled', ['cancelled']],
    ['rider', 'upcoming', ['confirmed']],
    ['rider', 'past', ['dropped']],
    ['rider', 'cancelled', ['cancelled']],
    ['driver', 'upcoming', ['scheduled']],
    ['driver', 'past', ['completed', 'dropped']],
    ['driver', 'cancelled', ['cancelled']],
  ])('%s has %s trips that are %j', async (login, when, expectedStatuses) => {
    const user = await backend.signIn(TEST_LOGINS[login].claims);

    const trips = await listItems(user, '/me/trips', { when });

    const statuses = trips.map(({ ride, booking }) => (booking ?? ride).status);
    expect(new Set(statuses)).toEqual(new Set(expectedStatuses));
  });

  it.each([
    ['verifiedRider', ['payment', 'refund']],
    ['driver', ['payment', 'earning', 'payout']],
  ])('%s has wallet entries of the kinds %j', async (login, expectedKinds) => {
    const user = await backend.signIn(TEST_LOGINS[login].claims);

    const entries = await listItems(user, '/me/wallet', { limit: 100 });

    expect(new Set(entries.map((entry) => entry.kind))).toEqual(new Set(expectedKinds));
  });
});

describe('the next commute', () => {
  async function getNextCommute(login) {
    const rider = await backend.signIn(TEST_LOGINS[login].claims);
    return (await requireSuccess(rider.get('/me/commutes/next'))).next;
  }

  it('is booked for the verified rider', async () => {
    expect((await getNextCommute('verifiedRider')).bookingId).not.toBeNull();
  });

  it('has matches for the other rider', async () => {
    expect((await getNextCommute('rider')).matches).not.toEqual([]);
  });
});

describe('the air quality', () => {
  it.each(Object.values(SAMPLE_PLACES))('is fresh at $label', async ({ lat, lng }) => {
    const user = await backend.signIn(TEST_LOGINS.rider.claims);

    expect((await user.get('/air', { lat, lng })).status).toBe(200);
  });
});

it.each(['verifications', 'cases', 'incidents', 'incidents?status=handled', 'audit-log'])(
  'fills /review/%s',
  async (path) => {
    const reviewer = await backend.createReviewer();

    expect(await listItems(reviewer, `/review/${path}`)).not.toEqual([]);
  },
);

describe('adding the sample data again', () => {
  it('adds no rows', async () => {
    const { user, ride, booking, ledgerEntry } = backend.db;
    const countRows = () =>
      Promise.all([user, ride, booking, ledgerEntry].map((table) => table.count()));
    const expectedCounts = await countRows();

    await addSampleData();

    expect(await countRows()).toEqual(expectedCounts);
  });

  it('restores the clock and the payment outcome', async () => {
    await backend.setPaymentBehaviour({ outcome: 'hang' });

    await addSampleData();

    expect(await backend.getTime()).toEqual(new Date(TEST_START_TIME));
    expect(await backend.standIns.payments.getBehaviour()).toMatchObject({ outcome: 'hang' });
  });
});
