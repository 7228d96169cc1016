import { ROAD_CLASSES, type RoadClass } from '@ekraah/core/api/map-tiles';
import { offsetPoint, type Bounds, type LatLng } from '@ekraah/core/geometry';
import type { Feature } from 'geojson';
import {
  getCorridorNetwork,
  getRoadLabel,
  isHighway,
  type Road,
  type RoadNetwork,
} from '../routing';
import { joinLines } from './join-lines';

const MIN_CORRIDOR_ZOOMS: Record<RoadClass, number> = {
  expressway: 0,
  highway: 0,
  arterial: 7,
  collector: 10,
  street: 10,
  service: 14,
};
const MIN_IMPORTED_ZOOMS: Record<RoadClass, number> = {
  expressway: 8,
  highway: 8,
  arterial: 9,
  collector: 11,
  street: 13,
  service: 14,
};
const MIN_LINK_ZOOM = 12;
const MIN_NAME_ZOOM = 10;

/** How far a corridor may lie from the imported roads that replace it on the map. */
const STREET_COVER_KM = 0.4;
const RURAL_COVER_KM = 4;
const HIGHWAY_COVER_KM = 8;
/** Beyond `RURAL_COVER_KM`, so that the few roads that leave an import hide no corridor. */
const QUADRANT_OFFSET_KM = 5;

interface RoadLine {
  road: Road;
  points: LatLng[];
}

export function buildRoadFeatures(
  imported: RoadNetwork[],
  bounds: Bounds,
  zoom: number,
): Feature[] {
  const lines = [
    ...findCorridorLines(imported, bounds, zoom),
    ...imported.flatMap((network) => findLines(network, bounds, zoom, MIN_IMPORTED_ZOOMS)),
  ];
  const groups = new Map<string, { class: RoadClass; name: string | null; lines: LatLng[][] }>();
  for (const { road, points } of lines) {
    const name = zoom >= MIN_NAME_ZOOM ? getRoadLabel(road) : null;
    const key = `${road.roadClass} ${name ?? ''}`;
    if (!groups.has(key)) groups.set(key, { class: road.roadClass, name, lines: [] });
    groups.get(key)!.lines.push(points);
  }

  // Later features are drawn on top.
  return [...groups.values()]
    .sort((a, b) => ROAD_CLASSES.indexOf(b.class) - ROAD_CLASSES.indexOf(a.class))
    .map(({ lines: groupLines, ...properties }) => ({
      type: 'Feature',
      properties,
      geometry: {
        type: 'MultiLineString',
        coordinates: joinLines(groupLines).map((line) => line.map(({ lat, lng }) => [lng, lat])),
      },
    }));
}

function findLines(
  network: RoadNetwork,
  bounds: Bounds,
  zoom: number,
  minZooms: Record<RoadClass, number>,
): RoadLine[] {
  const isVisible = ({ roadClass, isLink }: Road) =>
    zoom >= minZooms[roadClass] && (!isLink || zoom >= MIN_LINK_ZOOM);
  return network
    .findEdges(bounds, (edge) => isVisible(network.getEdgeRoad(edge)))
    .map((edge) => ({ road: network.getEdgeRoad(edge), points: network.getEdgePoints(edge) }));
}

/** The segments of the corridors that no imported road replaces. */
function findCorridorLines(imported: RoadNetwork[], bounds: Bounds, zoom: number): RoadLine[] {
  const lines = findLines(getCorridorNetwork(), bounds, zoom, MIN_CORRIDOR_ZOOMS);
  return lines.flatMap(({ road, points }) => {
    const coverage = points.map(
      (point) =>
        zoom >= MIN_IMPORTED_ZOOMS[isHighway(road) ? 'highway' : 'arterial'] &&
        imported.some((network) => isCovered(network, road, point)),
    );
    return points
      .slice(1)
      .map((end, index) => ({ road, points: [points[index]!, end] }))
      .filter((_segment, index) => !coverage[index] || !coverage[index + 1]);
  });
}

function isCovered(network: RoadNetwork, corridor: Road, point: LatLng): boolean {
  if (!network.data.hasLocalRoads) {
    return isHighway(corridor) && network.hasEdgeNear(point, HIGHWAY_COVER_KM);
  }
  // Open country is inside an import if it has imported roads on every side.
  return (
    network.hasEdgeNear(point, STREET_COVER_KM) ||
    [-QUADRANT_OFFSET_KM, QUADRANT_OFFSET_KM].every(
      (km) =>
        network.hasEdgeNear(offsetPoint(point, km, km), RURAL_COVER_KM) &&
        network.hasEdgeNear(offsetPoint(point, km, -km), RURAL_COVER_KM),
    )
  );
}
