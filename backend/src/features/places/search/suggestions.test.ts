import { startTestBackend } from '@ekraah/test/backend';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { loadBundledMap, suggestPlaces } from '..';

const backend = await startTestBackend();
const user = await backend.createUser();

const BENGALURU = { lat: 12.97, lng: 77.6 };
const PUNE = { lat: 18.52, lng: 73.85 };

async function getSuggestions(q, query = {}) {
  return (await user.get('/places', { q, ...query })).body.items;
}

async function getFirstSuggestion(q, query = {}) {
  return (await getSuggestions(q, query))[0];
}

describe.each([
  {
    behaviour: 'ignores case and accents',
    cases: [
      ['WHITEFIELD', 'Whitefield'],
      ['kolhāpur', 'Kolhapur'],
    ],
  },
  {
    behaviour: 'ignores spacing and punctuation',
    cases: [
      ['Silkboard', 'Silk Board'],
      ['  H.S.R. ', 'HSR Layout'],
      ['M G Road', 'MG Road'],
      ['Indira Nagar', 'Indiranagar'],
      ['R R Nagar', 'Rajarajeshwari Nagar'],
      ['hinjewadi phase-2', 'Hinjewadi Phase 2'],
      ['noida sec-62', 'Noida Sector 62'],
    ],
  },
  {
    behaviour: 'forgives one typo',
    cases: [
      ['Koramangla', 'Koramangala'],
      ['Banglore', 'Bengaluru'],
      ['Hyderbad', 'Hyderabad'],
      ['Mumbia', 'Mumbai'],
      ['Chennnai', 'Chennai'],
      ['Qhitefield', 'Whitefield'],
      ['Marathalli', 'Marathahalli'],
      ['Pnue', 'Pune'],
      ['Dlehi', 'Delhi'],
      ['Lonavola', 'Lonavala'],
    ],
  },
  {
    behaviour: 'accepts old names',
    cases: [
      ['Bangalore', 'Bengaluru'],
      ['Bombay', 'Mumbai'],
      ['Gurgaon', 'Gurugram'],
      ['Madras', 'Chennai'],
      ['Calcutta', 'Kolkata'],
      ['Allahabad', 'Prayagraj'],
    ],
  },
  {
    behaviour: 'accepts Devanagari',
    cases: [
      ['पुणे', 'Pune'],
      ['सिल्क बो', 'Silk Board'],
      ['फरीदाबाद', 'Faridabad'],
      ['रतलाम', 'Ratlam'],
      ['बारामती', 'Baramati'],
      ['नोएडा सेक्टर ६२', 'Noida Sector 62'],
    ],
  },
  {
    behaviour: 'reads addresses',
    cases: [
      ['Koramangala 5th Block, Bangalore', 'Koramangala 5th Block'],
      ['Koramangala 7th Block, Bangalore', 'Koramangala'],
      ['Koramangala 5th Block, Ban', 'Koramangala 5th Block'],
      ['Flat 4, Sai Residency, Wakad, Pune, Maharashtra 411057, India', 'Wakad'],
      ['near Silk Board', 'Silk Board'],
      ['Sector 62 Noida', 'Noida Sector 62'],
      ['Gurgaon sector 56', 'Gurugram Sector 56'],
      ['Xyzzy Apartments, Nagpur', 'Nagpur'],
    ],
  },
  {
    behaviour: 'keeps a name that contains an area whole',
    cases: [
      ['Navi Mumbai', 'Navi Mumbai'],
      ['New Delhi', 'New Delhi'],
      ['Greater Noida', 'Greater Noida'],
      ['Pune University', 'Pune University'],
      ['Gateway of India', 'Gateway of India'],
    ],
  },
])('search $behaviour', ({ cases }) => {
  test.each(cases)('"%s" suggests %s first', async (text, expectedLabel) => {
    expect((await getFirstSuggestion(text)).label).toBe(expectedLabel);
  });
});

describe('ranking', () => {
  test('completes a prefix with a nearby place', async () => {
    expect((await getFirstSuggestion('kora', BENGALURU)).label).toMatch(/^Koramangala/);
  });

  test('prefers the nearer of two places with one name', async () => {
    expect((await getFirstSuggestion('Shivajinagar', PUNE)).area).toBe('Pune');
    expect((await getFirstSuggestion('Shivajinagar', BENGALURU)).area).toBe('Bengaluru');
  });

  test('prefers the larger of two towns with one name', async () => {
    expect((await getFirstSuggestion('Gorakhpur')).area).toBe('Uttar Pradesh');
  });

  test('prefers a distant town to a nearby road that is named after it', async () => {
    expect(await getFirstSuggestion('Satara', PUNE)).toMatchObject({
      label: 'Satara',
      kind: 'town',
    });
  });

  test('prefers the typed city to the position of the user', async () => {
    expect((await getFirstSuggestion('Shivajinagar, Pune', BENGALURU)).area).toBe('Pune');
  });

  test('prefers the typed state to a larger town', async () => {
    expect((await getFirstSuggestion('Aurangabad, Bihar')).area).toBe('Bihar');
  });

  test('does not suggest a distant place that only starts like one typed word', async () => {
    expect(await getSuggestions('church compound', PUNE)).toEqual([]);
  });

  test('does not read another number as a typo', async () => {
    const labels = (await getSuggestions('Noida Sector 62')).map(({ label }) => label);
    expect(labels).not.toContain('Noida Sector 52');
  });
});

describe('properties', () => {
  const compiledPlaces = loadBundledMap().places.filter(({ hindiLabel }) => hindiLabel);

  async function getNearbyLabels(q, { lat, lng }) {
    const { items } = await suggestPlaces(backend.context, { q, lat, lng });
    return items.map(({ label }) => label);
  }

  test('every compiled place is the first suggestion for its name at its position', async () => {
    const missedLabels = [];
    for (const place of compiledPlaces) {
      const [firstLabel] = await getNearbyLabels(place.label, place);
      if (firstLabel !== place.label) missedLabels.push(`${place.label}: ${firstLabel}`);
    }
    expect(missedLabels).toEqual([]);
  });

  test('a place is suggested after any one typo in its name', async () => {
    const typoArbitrary = fc.record({
      place: fc.constantFrom(...compiledPlaces.filter(({ label }) => /^[a-z ]{7,}$/i.test(label))),
      position: fc.nat(),
      letter: fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz'),
      edit: fc.constantFrom('delete', 'insert', 'substitute', 'swap'),
    });
    await fc.assert(
      fc.asyncProperty(typoArbitrary, async ({ place, position, letter, edit }) => {
        const index = position % (place.label.length - 1);
        const [first, second] = place.label.slice(index);
        const replacement = {
          delete: second,
          insert: letter + first + second,
          substitute: letter + second,
          swap: second + first,
        }[edit];
        const text = place.label.slice(0, index) + replacement + place.label.slice(index + 2);
        expect(await getNearbyLabels(text, place), text).toContain(place.label);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('no text causes a server error', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 60 }), async (q) => {
        expect([200, 422]).toContain((await user.get('/places', { q })).status);
      }),
      {
        seed: 1,
        numRuns: 50,
        examples: [['constructor'], ['%_\\'], ['\u094d'], ['a '.repeat(99)]],
      },
    );
  });
});

describe('requests', () => {
  test('text without letters or digits gives an empty list', async () => {
    expect(await getSuggestions('?!')).toEqual([]);
  });

  test('one letter typed many times gives an empty list', async () => {
    expect(await getSuggestions('zzzzzzzz')).toEqual([]);
  });

  test('blank text is a field error', async () => {
    const { status, body } = await user.get('/places', { q: ' ' });
    expect([status, body.error.fields]).toEqual([422, { q: 'required' }]);
  });

  test('a position outside India is accepted', async () => {
    expect((await getFirstSuggestion('Pune', { lat: 51.5, lng: -0.1 })).label).toBe('Pune');
  });

  test('a cursor continues the list', async () => {
    const { body } = await user.get('/places', { q: 'ka', limit: 3 });
    const nextItems = await getSuggestions('ka', { limit: 3, cursor: body.nextCursor });
    expect([...body.items, ...nextItems]).toEqual(await getSuggestions('ka', { limit: 6 }));
  });
});
