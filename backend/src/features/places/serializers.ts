import type { PlaceSummary } from '@ekraah/core/api/places';
import type { Context } from '../../lib/context';
import { findLowestCostNeighbor, getVillagePenaltyKm } from './lookup/nearby-places';
import type { Neighbor, PlaceTable } from './lookup/place-table';
import type { Place } from './place';
import { getPlaceIndex } from './place-index';

export function toPlaceSummary(context: Context, place: Place): PlaceSummary {
  const { label, hindiLabel, kind, lat, lng } = place;
  return { label, hindiLabel, area: place.area ?? findArea(context, place), kind, lat, lng };
}

/** Describes where an imported place is by the nearest bundled town or locality. */
function findArea(context: Context, place: Place): string {
  const { bundledTable } = getPlaceIndex(context);
  const { placeId } = findLowestCostNeighbor(bundledTable, place, getAreaCostKm);
  const { label, area = '' } = bundledTable.getPlace(placeId);
  const parts = new Set([label, ...area.split(', ').slice(-1)]);
  if (parts.size > 1) parts.delete(place.label);
  return [...parts].join(', ');
}

function getAreaCostKm(table: PlaceTable, { placeId, distanceKm }: Neighbor): number {
  const kind = table.getKind(placeId);
  const isSettlement = kind === 'town' || kind === 'locality';
  return isSettlement ? distanceKm + getVillagePenaltyKm(table, placeId) : Infinity;
}
