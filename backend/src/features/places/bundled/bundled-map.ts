import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getDistanceKm, type LatLng } from '@ekraah/core/geometry';
import { BACKEND_DIRECTORY } from '../../../lib/paths';
import type { Place } from '../place';
import { parseMapFile, type CorridorDefinition, type MapFile } from './map-file';
import { parseTownsFile } from './towns-file';

const DATA_DIRECTORY = path.join(BACKEND_DIRECTORY, 'data');
const SAME_TOWN_RADIUS_KM = 12;

interface CorridorPoint extends LatLng {
  /** Absent on a shape point. */
  name?: string;
}

/** A two-way road. Corridors meet wherever their points have identical coordinates. */
export interface Corridor extends Omit<CorridorDefinition, 'references'> {
  points: CorridorPoint[];
}

interface BundledMap {
  places: Place[];
  /** The places of each file in data/cities, by the file's name. */
  placesByCity: Map<string, Place[]>;
  corridors: Corridor[];
}

type PlacesByName = Map<string, Place[]>;

let bundledMap: BundledMap | undefined;

/** Reads backend/data once for each process. */
export function loadBundledMap(): BundledMap {
  bundledMap ??= buildBundledMap();
  return bundledMap;
}

function buildBundledMap(): BundledMap {
  const cityFiles = readMapFiles('cities');
  const files = [
    ...cityFiles.values(),
    ...readMapFiles('highways').values(),
    parseMapFile(readDataFile('town-names.txt')),
  ];
  const compiledPlaces = files.flatMap((file) => file.places);
  const towns = mergeTowns(parseTownsFile(readDataFile('towns.tsv')), compiledPlaces);
  const places = [...compiledPlaces, ...towns];
  const placesByName = groupByName(places);
  return {
    places,
    placesByCity: new Map([...cityFiles].map(([city, file]) => [city, file.places])),
    corridors: files.flatMap((file) =>
      file.corridors.map((definition) => resolveCorridor(definition, file, placesByName)),
    ),
  };
}

function readMapFiles(directory: string): Map<string, MapFile> {
  return new Map(
    readdirSync(path.join(DATA_DIRECTORY, directory))
      .filter((fileName) => fileName.endsWith('.txt'))
      .sort()
      .map((fileName) => [
        path.parse(fileName).name,
        parseMapFile(readDataFile(directory, fileName)),
      ]),
  );
}

function readDataFile(...pathSegments: string[]): string {
  return readFileSync(path.join(DATA_DIRECTORY, ...pathSegments), 'utf8');
}

function groupByName(places: Place[]): PlacesByName {
  const groups: PlacesByName = new Map();
  for (const place of places) {
    for (const name of [place.label, ...place.aliases]) {
      groups.set(name, [...(groups.get(name) ?? []), place]);
    }
  }
  return groups;
}

/** Merges each town into a nearby compiled place that has its name, and returns the others. */
function mergeTowns(towns: Place[], compiledPlaces: Place[]): Place[] {
  const compiledByName = groupByName(compiledPlaces);
  const findPlaceWithSameName = (name: string, town: Place) =>
    compiledByName.get(name)?.find((place) => getDistanceKm(place, town) < SAME_TOWN_RADIUS_KM);

  const remainingTowns = [];
  for (const town of towns) {
    const place = findPlaceWithSameName(town.label, town);
    if (!place) {
      remainingTowns.push(town);
      continue;
    }
    // GeoNames lists parts of a city, such as New Delhi, among the city's own names.
    place.aliases.push(...town.aliases.filter((alias) => !findPlaceWithSameName(alias, town)));
    if (place.kind === 'town') place.population = town.population;
  }
  return remainingTowns;
}

function resolveCorridor(
  { references, ...corridor }: CorridorDefinition,
  file: MapFile,
  placesByName: PlacesByName,
): Corridor {
  const points: CorridorPoint[] = [];
  for (const reference of references) {
    if (typeof reference !== 'string') {
      points.push(reference);
      continue;
    }
    const candidates = placesByName.get(reference) ?? [];
    const previous = points.at(-1);
    const place = previous
      ? selectNearest(candidates, previous)
      : selectFirstPlace(candidates, reference, file);
    if (!place) throw new Error(`Corridor "${corridor.name}" names unknown place "${reference}"`);
    points.push({ lat: place.lat, lng: place.lng, name: place.label });
  }
  return { ...corridor, points };
}

function selectNearest(candidates: Place[], point: LatLng): Place | undefined {
  return candidates.toSorted(
    (first, second) => getDistanceKm(point, first) - getDistanceKm(point, second),
  )[0];
}

/** Prefers the file's own place, then one whose label is `name`, then the largest. */
function selectFirstPlace(candidates: Place[], name: string, file: MapFile): Place | undefined {
  const largestFirst = candidates.toSorted(
    (first, second) => (second.population ?? 0) - (first.population ?? 0),
  );
  return (
    largestFirst.find((candidate) => file.places.includes(candidate)) ??
    largestFirst.find((candidate) => candidate.label === name) ??
    largestFirst[0]
  );
}
