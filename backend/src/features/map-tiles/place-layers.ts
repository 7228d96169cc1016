import { PLACE_KINDS, type PlaceKind } from '@ekraah/core/api/places';
import { getBoundsAround, offsetPoint, type Bounds } from '@ekraah/core/geometry';
import type { Feature } from 'geojson';
import type { Context } from '../../lib/context';
import { findPlacesInBounds, type Place } from '../places';

/** A street is labelled along its line, so its place is never shown. */
const KIND_STYLES: Record<PlaceKind, { rank: number; minZoom: number }> = {
  town: { rank: 4, minZoom: 7 },
  locality: { rank: 4, minZoom: 8 },
  airport: { rank: 5, minZoom: 10 },
  junction: { rank: 5, minZoom: 10 },
  station: { rank: 5, minZoom: 11 },
  office: { rank: 6, minZoom: 12 },
  landmark: { rank: 6, minZoom: 12 },
  stop: { rank: 6, minZoom: 14 },
  street: { rank: 6, minZoom: Infinity },
};
const LARGE_TOWN_STYLES = [
  { minPopulation: 2_000_000, rank: 1, minZoom: 0 },
  { minPopulation: 300_000, rank: 2, minZoom: 4 },
  { minPopulation: 50_000, rank: 3, minZoom: 5 },
];
const MAX_LABEL_COUNT = 300;

const MIN_LOCALITY_AREA_ZOOM = 9;
const MILLION_TOWN_RADIUS_KM = 5;
const MIN_AREA_RADIUS_KM = 0.8;
const MAX_AREA_RADIUS_KM = 20;
const AREA_SEARCH_MARGIN_DEGREES = 0.3;
const OUTLINE_VERTEX_COUNT = 48;
/** The farthest that an outline reaches, as a multiple of its mean radius. */
const MAX_OUTLINE_RATIO = 1.2;

export function buildLabelFeatures(context: Context, bounds: Bounds, zoom: number): Feature[] {
  const kinds = PLACE_KINDS.filter((kind) => kind === 'town' || zoom >= KIND_STYLES[kind].minZoom);
  // The bundled map and an import can both hold a place.
  const placesByName = new Map(
    findPlacesInBounds(context, bounds, kinds)
      .sort((a, b) => (a.population ?? 0) - (b.population ?? 0))
      .map((place) => [`${place.kind} ${place.label}`, place]),
  );
  return [...placesByName.values()]
    .map((place) => ({ place, ...getLabelStyle(place) }))
    .filter(({ minZoom }) => zoom >= minZoom)
    .sort((a, b) => a.rank - b.rank || (b.place.population ?? 0) - (a.place.population ?? 0))
    .slice(0, MAX_LABEL_COUNT)
    .map(({ place, rank }) => ({
      type: 'Feature',
      properties: { name: place.label, name_hi: place.hindiLabel, rank },
      geometry: { type: 'Point', coordinates: [place.lng, place.lat] },
    }));
}

export function buildBuiltUpFeatures(context: Context, bounds: Bounds, zoom: number): Feature[] {
  const searchBounds = {
    south: bounds.south - AREA_SEARCH_MARGIN_DEGREES,
    west: bounds.west - AREA_SEARCH_MARGIN_DEGREES,
    north: bounds.north + AREA_SEARCH_MARGIN_DEGREES,
    east: bounds.east + AREA_SEARCH_MARGIN_DEGREES,
  };
  const kinds: PlaceKind[] = zoom >= MIN_LOCALITY_AREA_ZOOM ? ['town', 'locality'] : ['town'];
  return findPlacesInBounds(context, searchBounds, kinds)
    .filter((place) => place.kind === 'locality' || zoom >= getLabelStyle(place).minZoom)
    .filter((place) => isAreaInBounds(place, bounds))
    .map((place) => ({
      type: 'Feature',
      properties: {},
      geometry: { type: 'Polygon', coordinates: [buildOutline(place)] },
    }));
}

function getLabelStyle({ kind, population = 0 }: Place): { rank: number; minZoom: number } {
  const townStyle = LARGE_TOWN_STYLES.find(({ minPopulation }) => population >= minPopulation);
  return kind === 'town' && townStyle ? townStyle : KIND_STYLES[kind];
}

function getMeanRadiusKm({ population = 0 }: Place): number {
  const radiusKm = MILLION_TOWN_RADIUS_KM * Math.sqrt(population / 1e6);
  return Math.min(MAX_AREA_RADIUS_KM, Math.max(MIN_AREA_RADIUS_KM, radiusKm));
}

function isAreaInBounds(place: Place, { south, west, north, east }: Bounds): boolean {
  const area = getBoundsAround(place, MAX_OUTLINE_RATIO * getMeanRadiusKm(place));
  return area.south <= north && area.north >= south && area.west <= east && area.east >= west;
}

/** An irregular disc sized by population. It suggests a built-up area and is not a boundary. */
function buildOutline(place: Place): number[][] {
  const meanKm = getMeanRadiusKm(place);
  // The coordinates seed the shape, so that it is the same in every tile.
  const phase = (place.lat + place.lng) * 1000;
  return Array.from({ length: OUTLINE_VERTEX_COUNT + 1 }, (_value, index) => {
    const angle = (2 * Math.PI * (index % OUTLINE_VERTEX_COUNT)) / OUTLINE_VERTEX_COUNT;
    const km =
      meanKm * (1 + 0.1 * Math.sin(3 * angle + phase) + 0.06 * Math.sin(5 * angle - phase));
    const { lat, lng } = offsetPoint(place, km * Math.cos(angle), km * Math.sin(angle));
    return [lng, lat];
  });
}
