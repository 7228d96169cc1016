import type { NamedPoint } from '@ekraah/core/geometry';
import { useState } from 'react';
import type { PickedPlace } from '../../places';
import { usePublicPointLookup } from '../queries';
import { insertViaPoint } from './via-order';
import type { OfferForm } from './use-offer-form';

/** An end of the route, a via point to add, or the index of an existing via point. */
export type RouteSlot = 'origin' | 'destination' | 'newVia' | number;

export function useRouteEditor({ draft: { origin, destination, via }, setField }: OfferForm) {
  const publicPointLookup = usePublicPointLookup();
  const [movedPoints, setMovedPoints] = useState<NamedPoint[]>([]);

  function setPoint(slot: RouteSlot, { lat, lng, label }: NamedPoint): void {
    const point = { lat, lng, label };
    if (typeof slot === 'number') {
      setField(
        'via',
        via.map((viaPoint, index) => (index === slot ? point : viaPoint)),
      );
    } else if (slot !== 'newVia') {
      setField(slot, point);
    } else if (origin && destination) {
      setField('via', insertViaPoint({ origin, destination, via }, point));
    }
  }

  /** A saved place or the current location may be a home, so a public point takes its slot. */
  function choosePlace(slot: RouteSlot, { point, source }: PickedPlace): void {
    if (source === 'search' || source === 'pin') {
      setPoint(slot, point);
      return;
    }
    publicPointLookup.mutate(
      { query: { lat: point.lat, lng: point.lng } },
      {
        onSuccess: (publicPoint) => {
          setMovedPoints((points) => [...points, publicPoint]);
          setPoint(slot, publicPoint);
        },
      },
    );
  }

  function reverseRoute(): void {
    setField('origin', destination);
    setField('destination', origin);
    setField('via', [...via].reverse());
  }

  return {
    choosePlace,
    reverseRoute,
    removeVia: (removedIndex: number) =>
      setField(
        'via',
        via.filter((_point, index) => index !== removedIndex),
      ),
    isMovedPoint: (point: NamedPoint) =>
      movedPoints.some(({ lat, lng }) => lat === point.lat && lng === point.lng),
  };
}
