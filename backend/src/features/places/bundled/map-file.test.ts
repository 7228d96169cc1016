import { expect, test } from 'vitest';
import { parseMapFile } from './map-file';

test('a place takes its area from its section', () => {
  const { places } = parseMapFile('[places Pune]\nlocality | Camp | 18.515 73.879 | कैंप | A; B');
  expect(places).toEqual([
    {
      kind: 'locality',
      label: 'Camp',
      hindiLabel: 'कैंप',
      aliases: ['A', 'B'],
      area: 'Pune',
      lat: 18.515,
      lng: 73.879,
      canStop: true,
    },
  ]);
});

test('a boarding section names the town that offers its places', () => {
  const { places } = parseMapFile('[boarding Satara, Maharashtra]\nstop | Bypass | 17.69 74.03');
  expect(places[0].boardingTown).toBe('Satara');
});

test('a road lists names and shape points in order', () => {
  const { corridors } = parseMapFile('[roads]\nhighway 1.3 | NH 48 | Pune > 18.1 74.0 > Satara');
  expect(corridors).toEqual([
    {
      name: 'NH 48',
      roadClass: 'highway',
      windingFactor: 1.3,
      references: ['Pune', { lat: 18.1, lng: 74 }, 'Satara'],
    },
  ]);
});

test.each([
  ['a place outside a section', '', 'town | Pune | 18.5 73.8'],
  ['an unknown kind', '[places Pune]', 'village | Sus | 18.5 73.7'],
  ['malformed coordinates', '[places Pune]', 'locality | Sus | 18.5,73.7'],
  ['an unknown road class', '[roads]', 'track | Farm Road | Sus > Baner'],
  ['a road with one point', '[roads]', 'street | Sus Road | Sus'],
  ['a winding factor below 1', '[roads]', 'street 0.9 | Sus Road | Sus > Baner'],
])('%s is an error that quotes the line', (_description, header, line) => {
  expect(() => parseMapFile(`${header}\n${line}`)).toThrow(line);
});
