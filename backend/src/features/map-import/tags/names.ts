import type { Tags } from '../pbf/elements';

/** A longer name is a description, and would not fit the API's labels. */
const MAX_NAME_LENGTH = 100;
const INDIAN_LANGUAGES = ['as', 'bn', 'gu', 'kn', 'ml', 'mr', 'or', 'pa', 'ta', 'te', 'ur'];
const ALIAS_KEYS = [
  'name',
  'name:en',
  'alt_name',
  'alt_name:hi',
  'loc_name',
  'official_name',
  'old_name',
  'short_name',
  ...INDIAN_LANGUAGES.map((language) => `name:${language}`),
];

/** Splits a tag that may hold several values, and normalises their white space. */
function parseValues(text: string | undefined): string[] {
  if (text === undefined) return [];
  return text
    .split(';')
    .map((value) => value.replace(/[\p{Cc}\s]+/gu, ' ').trim())
    .filter((value) => value !== '' && value.length <= MAX_NAME_LENGTH);
}

/** The name in Latin script where there is one, and otherwise the local one. */
export function parseName(tags: Tags): string | null {
  const [localName] = parseValues(tags.name);
  if (localName !== undefined && /[a-z]/i.test(localName)) return localName;
  return parseValues(tags['name:en'])[0] ?? localName ?? null;
}

export function parseHindiName(tags: Tags): string | undefined {
  return parseValues(tags['name:hi'])[0];
}

export function parseAliases(tags: Tags, name: string): string[] {
  const aliases = new Set(ALIAS_KEYS.flatMap((key) => parseValues(tags[key])));
  aliases.delete(name);
  return [...aliases];
}

/** The first of a road's numbers. "NH48" and "NH-48" both become "NH 48". */
export function parseRouteNumber(tags: Tags): string | null {
  const [routeNumber] = parseValues(tags.ref?.replace(/[,/]/g, ';'));
  return routeNumber?.replace(/^([A-Z]+)[ -]*(?=\d)/, '$1 ') ?? null;
}
