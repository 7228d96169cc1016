import type { PlaceKind } from '@ekraah/core/api/places';
import type { ImportedPlace } from '../../places';
import type { Tags } from '../pbf/elements';
import { parseAliases, parseHindiName, parseName } from './names';

/** The first rule that matches decides. A rule without `values` matches any value of its key. */
const KIND_RULES: { kind: PlaceKind; key: string; values?: string[] }[] = [
  { kind: 'town', key: 'place', values: ['city', 'town'] },
  {
    kind: 'locality',
    key: 'place',
    values: ['hamlet', 'locality', 'neighbourhood', 'quarter', 'suburb', 'village'],
  },
  { kind: 'airport', key: 'aeroway', values: ['aerodrome', 'terminal'] },
  { kind: 'station', key: 'railway', values: ['halt', 'station'] },
  { kind: 'station', key: 'amenity', values: ['bus_station', 'ferry_terminal'] },
  { kind: 'station', key: 'public_transport', values: ['station'] },
  { kind: 'stop', key: 'highway', values: ['bus_stop', 'rest_area', 'services'] },
  { kind: 'stop', key: 'bus', values: ['yes'] },
  { kind: 'junction', key: 'junction', values: ['yes'] },
  { kind: 'junction', key: 'place', values: ['square'] },
  { kind: 'junction', key: 'highway', values: ['mini_roundabout', 'traffic_signals'] },
  { kind: 'office', key: 'office' },
  { kind: 'office', key: 'building', values: ['commercial', 'office'] },
  { kind: 'office', key: 'landuse', values: ['commercial', 'industrial'] },
  {
    kind: 'landmark',
    key: 'amenity',
    values: [
      'bank',
      'cafe',
      'cinema',
      'college',
      'community_centre',
      'courthouse',
      'fuel',
      'hospital',
      'library',
      'marketplace',
      'place_of_worship',
      'police',
      'post_office',
      'restaurant',
      'school',
      'theatre',
      'townhall',
      'university',
    ],
  },
  { kind: 'landmark', key: 'barrier', values: ['toll_booth'] },
  { kind: 'landmark', key: 'building', values: ['apartments', 'government', 'public'] },
  { kind: 'landmark', key: 'historic' },
  { kind: 'landmark', key: 'landuse', values: ['residential', 'retail'] },
  {
    kind: 'landmark',
    key: 'leisure',
    values: ['garden', 'golf_course', 'park', 'sports_centre', 'stadium'],
  },
  { kind: 'landmark', key: 'shop', values: ['department_store', 'mall', 'supermarket'] },
  {
    kind: 'landmark',
    key: 'tourism',
    values: ['attraction', 'hotel', 'museum', 'theme_park', 'zoo'],
  },
  { kind: 'landmark', key: 'water', values: ['lake', 'reservoir'] },
];

export type PlaceDetails = Omit<ImportedPlace, 'lat' | 'lng' | 'canStop'>;

/** Returns null for an element that has no name or is not somewhere that people go. */
export function parsePlace(tags: Tags, knownKind?: PlaceKind): PlaceDetails | null {
  const label = parseName(tags);
  if (label === null) return null;
  const kind = knownKind ?? parseKind(tags);
  if (!kind) return null;

  const population = tags.population?.replaceAll(',', '') ?? '';
  return {
    kind,
    label,
    hindiLabel: parseHindiName(tags),
    aliases: parseAliases(tags, label),
    population: /^\d{1,8}$/.test(population) ? Number(population) : undefined,
  };
}

function parseKind(tags: Tags): PlaceKind | undefined {
  return KIND_RULES.find(({ key, values }) => {
    const value = tags[key];
    return value !== undefined && (values?.includes(value) ?? true);
  })?.kind;
}
