import { offsetPoint } from '@ekraah/core/geometry';
import { startTestBackend } from '@ekraah/test/backend';
import { describe, expect, test } from 'vitest';
import {
  deleteImportedPlaces,
  deriveBoardingPoints,
  namePoint,
  refreshPlaceIndex,
  replaceImportedPlaces,
} from '..';

const backend = await startTestBackend();
const user = await backend.createUser();

const REGION = 'test-region';
const IN_BANER = { lat: 18.556, lng: 73.783 };
const SATARA = { lat: 17.6859, lng: 73.9933 };

function buildPlace(overrides = {}) {
  return {
    ...IN_BANER,
    kind: 'office',
    label: 'Amar Paradigm',
    aliases: [],
    canStop: true,
    ...overrides,
  };
}

async function importPlaces(places) {
  await backend.db.$transaction((db) => replaceImportedPlaces(db, REGION, places), {
    timeout: 60_000,
  });
  await refreshPlaceIndex(backend.context);
}

async function getSuggestions(q, query = {}) {
  return (await user.get('/places', { q, ...query })).body.items;
}

describe('an imported place', () => {
  test('is suggested with the area around it', async () => {
    await importPlaces([buildPlace()]);
    expect(await getSuggestions('amar paradigm')).toMatchObject([
      { ...IN_BANER, label: 'Amar Paradigm', area: 'Baner, Pune' },
    ]);
  });

  test('takes its area from the city rather than from a slightly nearer village', async () => {
    await importPlaces([buildPlace({ lat: 30.764, lng: 76.776 })]);
    expect((await getSuggestions('amar paradigm'))[0].area).toBe('Chandigarh');
  });

  test.each(['अमर पैराडाइम', 'ಅಮರ್ ಪ್ಯಾರಡೈಮ್'])('is found by its other name "%s"', async (name) => {
    await importPlaces([buildPlace({ hindiLabel: 'अमर पैराडाइम', aliases: ['ಅಮರ್ ಪ್ಯಾರಡೈಮ್'] })]);
    expect((await getSuggestions(name))[0].label).toBe('Amar Paradigm');
  });

  test('names the points beside it', async () => {
    await importPlaces([buildPlace()]);
    expect(namePoint(backend.context, offsetPoint(IN_BANER, 0.05, 0)).label).toBe('Amar Paradigm');
  });

  test('names no point if a car cannot stop there', async () => {
    await importPlaces([buildPlace({ label: 'Baner Flyover', canStop: false })]);
    expect(namePoint(backend.context, IN_BANER).label).toBe('Baner');
  });

  test('is no pickup point if a car cannot stop there', async () => {
    await importPlaces([buildPlace({ label: 'Baner Flyover', canStop: false })]);
    expect((await user.get('/places/pickup-points', IN_BANER)).body.items[0].label).toBe('Baner');
  });

  test('is no public point if it is a street', async () => {
    await importPlaces([buildPlace({ kind: 'street', label: 'Lane 4' })]);
    expect((await user.get('/places/public-point', IN_BANER)).body.label).toBe('Baner');
  });

  test('does not name a coarse public point if it is a street', async () => {
    const home = { lat: 26.8101, lng: 70.8101 };
    await importPlaces([buildPlace({ ...home, kind: 'street', label: 'Lane 4' })]);
    expect((await user.get('/places/public-point', home)).body.label).toBe('Near Jaisalmer');
  });

  test('is not suggested beside the bundled place that it repeats', async () => {
    await importPlaces([
      buildPlace({ ...offsetPoint(SATARA, 2, 0), kind: 'town', label: 'Satara' }),
    ]);
    const towns = (await getSuggestions('Satara')).filter(({ label }) => label === 'Satara');
    expect(towns).toMatchObject([SATARA]);
  });

  test('is found near the user among thousands of namesakes', async () => {
    const namesakes = Array.from({ length: 6000 }, (_value, index) =>
      buildPlace(offsetPoint(IN_BANER, (index % 80) * 5, Math.floor(index / 80) * 5)),
    );
    await importPlaces(namesakes);
    const { lat, lng } = namesakes[5555];
    expect((await getSuggestions('amar par', { lat, lng }))[0]).toMatchObject({ lat, lng });
  });

  test('is gone after its region is imported again without it', async () => {
    await importPlaces([buildPlace()]);
    await importPlaces([buildPlace({ label: 'Pancard Club' })]);
    expect(await getSuggestions('paradigm')).not.toContainEqual(expect.objectContaining(IN_BANER));
  });

  test('is gone after its region is removed', async () => {
    await importPlaces([buildPlace()]);
    await deleteImportedPlaces(backend.db, REGION);
    await refreshPlaceIndex(backend.context);
    expect(namePoint(backend.context, IN_BANER).label).toBe('Baner');
  });
});

describe('an imported highway', () => {
  function deriveSataraPoints(eastKm) {
    const points = [offsetPoint(SATARA, eastKm, -3), offsetPoint(SATARA, eastKm, 3)];
    return deriveBoardingPoints([{ name: 'NH 965', points }]).filter(
      ({ boardingTown }) => boardingTown === 'Satara',
    );
  }

  test('gives a town that it bypasses a boarding point at its nearest approach', async () => {
    await importPlaces(deriveSataraPoints(-4));
    const [{ boardingPoints }] = await getSuggestions('Satara');
    expect(boardingPoints.at(-1)).toMatchObject({
      label: 'NH 965 at Satara',
      lat: expect.closeTo(SATARA.lat, 4),
    });
  });

  test('gives none to a town whose centre it passes', () => {
    expect(deriveSataraPoints(0.5)).toEqual([]);
  });

  test('gives none to a distant town', () => {
    expect(deriveSataraPoints(9)).toEqual([]);
  });
});
