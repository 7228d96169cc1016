import { MAX_NAMED_PLACES } from '@ekraah/core/api/saved-places';
import { requireSuccess } from '@ekraah/test/api-client';
import { startTestBackend } from '@ekraah/test/backend';
import { beforeEach, describe, expect, it } from 'vitest';

const WAKAD = { lat: 18.5987, lng: 73.7688, label: 'Wakad' };
const BANER = { lat: 18.559, lng: 73.7868, label: 'Baner' };

const backend = await startTestBackend();
let user;

beforeEach(async () => {
  user = await backend.createUser();
});

function postPlace(place) {
  return user.post('/me/places', { kind: 'other', point: WAKAD, ...place });
}

async function listPlaces(client = user) {
  return (await requireSuccess(client.get('/me/places'))).items;
}

describe('GET /me/places', () => {
  it('lists home, then work, then named places', async () => {
    await postPlace({ name: 'Gym' });
    await postPlace({ kind: 'work' });
    await postPlace({ kind: 'home' });

    expect((await listPlaces()).map(({ kind }) => kind)).toEqual(['home', 'work', 'other']);
  });

  it("omits other users' places", async () => {
    await postPlace({ kind: 'home' });

    expect(await listPlaces(await backend.createUser())).toEqual([]);
  });
});

describe('POST /me/places', () => {
  it('replaces the old home', async () => {
    await postPlace({ kind: 'home', point: WAKAD });
    await postPlace({ kind: 'home', point: BANER });

    expect(await listPlaces()).toMatchObject([{ kind: 'home', name: null, point: BANER }]);
  });

  it('keeps one home when requests race', async () => {
    await Promise.all([1, 2, 3, 4].map(() => requireSuccess(postPlace({ kind: 'home' }))));

    expect(await listPlaces()).toHaveLength(1);
  });

  it('requires a name for a place that is neither home nor work', async () => {
    expect((await postPlace({})).body.error.fields).toEqual({ name: 'required' });
  });

  it('refuses a name that differs from another only in case and spaces', async () => {
    await postPlace({ name: 'Gym' });

    const { body } = await postPlace({ name: ' gym ' });

    expect(body.error.fields).toEqual({ name: 'duplicate_place_name' });
  });

  it('refuses a named place above the limit', async () => {
    for (let index = 0; index < MAX_NAMED_PLACES; index++) {
      await requireSuccess(postPlace({ name: `Place ${index}` }));
    }

    expect((await postPlace({ name: 'One more' })).body.error.code).toBe('too_many_saved_places');
  });
});

describe('PATCH /me/places/:id', () => {
  it('moves a place that keeps its name', async () => {
    const { id } = await requireSuccess(postPlace({ name: 'Gym' }));

    await user.patch(`/me/places/${id}`, { name: 'Gym', point: BANER });

    expect(await listPlaces()).toEqual([{ id, kind: 'other', name: 'Gym', point: BANER }]);
  });

  it("returns 404 for another user's place", async () => {
    const { id } = await requireSuccess(postPlace({ name: 'Gym' }));
    const stranger = await backend.createUser();

    expect((await stranger.patch(`/me/places/${id}`, { name: 'Pool' })).status).toBe(404);
  });
});

describe('DELETE /me/places/:id', () => {
  it('removes the place', async () => {
    const { id } = await requireSuccess(postPlace({ kind: 'work' }));

    await user.delete(`/me/places/${id}`);

    expect(await listPlaces()).toEqual([]);
  });

  it("returns 404 for another user's place", async () => {
    const { id } = await requireSuccess(postPlace({ kind: 'work' }));
    const stranger = await backend.createUser();

    expect((await stranger.delete(`/me/places/${id}`)).status).toBe(404);
  });
});
