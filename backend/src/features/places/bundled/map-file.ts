import { PLACE_KINDS } from '@ekraah/core/api/places';
import type { LatLng } from '@ekraah/core/geometry';
import type { Place } from '../place';

/** A road's length divided by the length of the straight legs between its points. */
const DEFAULT_WINDING_FACTORS = { expressway: 1.05, highway: 1.13, arterial: 1.1, street: 1.2 };

export type CorridorClass = keyof typeof DEFAULT_WINDING_FACTORS;

export interface CorridorDefinition {
  name: string;
  roadClass: CorridorClass;
  windingFactor: number;
  /** Place names and unnamed shape points, in order. */
  references: (string | LatLng)[];
}

export interface MapFile {
  places: Place[];
  corridors: CorridorDefinition[];
}

const SECTION_PATTERN = /^\[(places|boarding|roads) ?(.*)\]$/;
const COORDINATES_PATTERN = /^(\d+\.\d+) (\d+\.\d+)$/;

export function splitDataLines(text: string): string[] {
  return text.split(/\r?\n/).filter((line) => line.trim() !== '' && !line.startsWith('#'));
}

export function splitFields(text: string, separator: string): string[] {
  return text === '' ? [] : text.split(separator).map((field) => field.trim());
}

/** Parses a city or highway file. docs/map-data.md describes the format. */
export function parseMapFile(text: string): MapFile {
  const file: MapFile = { places: [], corridors: [] };
  let sectionType: string | undefined;
  let area: string | undefined;

  for (const line of splitDataLines(text)) {
    const header = SECTION_PATTERN.exec(line);
    if (header) [, sectionType, area] = header;
    else if (sectionType === 'roads') file.corridors.push(parseCorridor(line));
    else if (!area) throw new Error(`Expected a section header with an area before "${line}"`);
    else {
      const boardingTown = sectionType === 'boarding' ? splitFields(area, ',')[0] : undefined;
      file.places.push({ ...parsePlace(line), area, boardingTown });
    }
  }
  return file;
}

function parsePlace(line: string): Place {
  const [kindName, label, coordinates = '', hindiLabel, aliases = ''] = splitFields(line, '|');
  const kind = PLACE_KINDS.find((candidate) => candidate === kindName);
  const position = parseCoordinates(coordinates);
  if (!kind || !label || !position) {
    throw new Error(`Expected "kind | name | latitude longitude", received "${line}"`);
  }
  return {
    ...position,
    kind,
    label,
    hindiLabel: hindiLabel === '' ? undefined : hindiLabel,
    aliases: splitFields(aliases, ';'),
    canStop: true,
  };
}

function parseCorridor(line: string): CorridorDefinition {
  const [type = '', name, points = ''] = splitFields(line, '|');
  const [roadClass = '', windingText] = type.split(' ');
  const references = splitFields(points, '>').map((text) => parseCoordinates(text) ?? text);
  if (!isCorridorClass(roadClass) || !name || references.length < 2) {
    throw new Error(`Expected "class | name | point > point", received "${line}"`);
  }
  const windingFactor = Number(windingText ?? DEFAULT_WINDING_FACTORS[roadClass]);
  if (Number.isNaN(windingFactor) || windingFactor < 1) {
    throw new Error(`Expected a winding factor of at least 1, received "${line}"`);
  }
  return { name, roadClass, windingFactor, references };
}

function parseCoordinates(text: string): LatLng | undefined {
  const match = COORDINATES_PATTERN.exec(text);
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : undefined;
}

function isCorridorClass(text: string): text is CorridorClass {
  return Object.hasOwn(DEFAULT_WINDING_FACTORS, text);
}
