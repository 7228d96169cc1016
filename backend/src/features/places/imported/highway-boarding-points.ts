import { createPath, getPointAlongPath, projectOntoPath, type LatLng } from '@ekraah/core/geometry';
import { loadBundledMap } from '../bundled/bundled-map';
import { PlaceTable } from '../lookup/place-table';
import type { ImportedPlace } from './place-store';

/** A highway nearer than this serves the town's centre itself. */
const MIN_GAP_KM = 1;
const MAX_GAP_KM = 8;

export interface Highway {
  /** A route number or name, such as "NH 48". */
  name: string;
  points: readonly LatLng[];
}

interface Approach extends LatLng {
  townLabel: string;
  highwayName: string;
  gapKm: number;
}

/** For each bundled town, the nearest point of each highway that bypasses it. */
export function deriveBoardingPoints(highways: Iterable<Highway>): ImportedPlace[] {
  const towns = new PlaceTable(loadBundledMap().places.filter(({ kind }) => kind === 'town'));
  const approaches = new Map<string, Approach>();

  for (const { name, points } of highways) {
    const path = createPath(points);
    const center = getPointAlongPath(path, path.lengthKm / 2);
    for (const { placeId } of towns.findWithin(center, path.lengthKm / 2 + MAX_GAP_KM)) {
      const { alongKm, gapKm } = projectOntoPath(path, towns.getPosition(placeId));
      const key = `${placeId} ${name}`;
      if (gapKm >= (approaches.get(key)?.gapKm ?? MAX_GAP_KM)) continue;
      approaches.set(key, {
        ...getPointAlongPath(path, alongKm),
        townLabel: towns.getLabel(placeId),
        highwayName: name,
        gapKm,
      });
    }
  }

  return [...approaches.values()]
    .filter(({ gapKm }) => gapKm >= MIN_GAP_KM)
    .sort((first, second) => first.gapKm - second.gapKm)
    .map(({ lat, lng, townLabel, highwayName }) => ({
      lat,
      lng,
      kind: 'stop',
      label: `${highwayName} at ${townLabel}`,
      aliases: [],
      canStop: true,
      boardingTown: townLabel,
    }));
}
