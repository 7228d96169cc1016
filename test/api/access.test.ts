import { beforeAll, describe, expect, it } from 'vitest';
import { createApiFixture } from './fixture';
import { ALLOWED_ROLES, callOperation, getClient, OPERATIONS, ROLES } from './operations';
import { listResponseProblems } from './response-schema';
import { buildValidRequests } from './valid-requests';

const fixture = await createApiFixture();
const { users, started, records, snapshot } = fixture;
const requests = buildValidRequests(fixture);
const documentImages = await fixture.backend.db.documentImage.findMany();

/** Three decimals are about 100 m, so a rounded copy of the point is found too. */
const getLatitudePrefix = ({ lat }) => lat.toFixed(6).slice(0, -3);

/** Each private text in the fixture, with the users who may read it. Reviewers may read all. */
const PRIVATE_TEXTS = [
  ...Object.values(users).flatMap((client) =>
    [
      ['phone', client.user.phone.slice(3)],
      ['email', client.user.email],
      ['surname', client.user.name.split(' ').at(-1)],
      ['emergency name', client.user.emergencyName],
      ['emergency phone', client.user.emergencyPhone.slice(3)],
      ...documentImages
        .filter((image) => image.userId === client.id)
        .map((image) => ['document address', image.id]),
    ].map(([kind, text]) => ({ kind, text, readers: [client] })),
  ),
  ...[
    ['pickup', started.booking.pickup, [users.rider, users.driver]],
    ['drop', started.booking.drop, [users.rider, users.driver]],
    ['pickup', started.coRiderBooking.pickup, [users.coRider, users.driver]],
    ['home', records.savedPlace.point, [users.rider]],
  ].map(([kind, point, readers]) => ({ kind, text: getLatitudePrefix(point), readers })),
];

function listLeaks(client, body) {
  const json = JSON.stringify(body);
  return PRIVATE_TEXTS.filter(
    ({ text, readers }) => !readers.includes(client) && json.includes(text),
  ).map(({ kind, text }) => ({ kind, text }));
}

function getAccessOutcome(status, { isOwnerOnly }) {
  if (status === 401) return 'unauthenticated';
  if (isOwnerOnly && [409, 422].includes(status)) return 'refused';
  // A conflict with the state of a resource is reported only to a caller who has access to it.
  if (status < 300 || status === 409) return 'allowed';
  return [403, 404].includes(status) ? 'refused' : status;
}

it('has one request for each route and socket event', () => {
  expect(Object.keys(requests).sort()).toEqual(OPERATIONS.map(({ name }) => name).sort());
});

it("detects each kind of private data in the rider's own responses", async () => {
  const paths = ['/me', '/me/documents', '/me/trips', '/me/places'];
  const responses = await Promise.all(paths.map((path) => users.rider.get(path)));

  const leaks = responses.flatMap(({ body }) => listLeaks(users.stranger, body));

  const listKinds = (items) => new Set(items.map(({ kind }) => kind));
  expect(listKinds(leaks)).toEqual(listKinds(PRIVATE_TEXTS));
});

describe.each(OPERATIONS.map((operation) => [operation.name, operation]))(
  '%s',
  (name, operation) => {
    const request = requests[name];
    const calls = [];

    beforeAll(async () => {
      for (const role of ROLES) {
        const client = getClient(fixture, request, role);
        if (calls.some((call) => call.client === client)) continue;
        const response = await callOperation(client, operation, request);
        calls.push({ role, client, ...response, changedTables: await snapshot.revertChanges() });
      }
    });

    it('admits exactly the callers that its access rule names', () => {
      expect(Object.keys(ALLOWED_ROLES)).toContain(operation.access);
      const allowedRoles = request.isOwnerOnly ? ['owner'] : ALLOWED_ROLES[operation.access];
      const allowedClients = allowedRoles.map((role) => getClient(fixture, request, role));

      for (const { role, client, status, body, changedTables } of calls) {
        const label = `${role} received ${status} ${body.error?.code ?? ''}`;
        const outcome = getAccessOutcome(status, request);
        if (client === allowedClients[0]) expect.soft(status, label).toBeLessThan(300);
        else if (allowedClients.includes(client)) expect.soft(outcome, label).toBe('allowed');
        else if (role === 'nobody') expect.soft(outcome, label).toBe('unauthenticated');
        else expect.soft(outcome, label).toBe('refused');
        if (status >= 400) expect.soft(changedTables, label).toEqual([]);
      }
    });

    it("discloses nobody else's private data", () => {
      const leaks = calls
        .filter(({ role }) => role !== 'reviewer' || operation.access !== 'reviewer')
        .flatMap(({ role, client, body }) =>
          listLeaks(client, body).map((leak) => ({ role, ...leak })),
        );

      // An error message may repeat an id that the caller sent.
      const sentIds = Object.values(request.params ?? {});
      expect(leaks.filter(({ text }) => !sentIds.includes(text))).toEqual([]);
    });

    it('responds as it declares', () => {
      expect(calls.flatMap((call) => listResponseProblems(operation, call))).toEqual([]);
    });
  },
);
