import type { NamedPoint } from '@ekraah/core/geometry';
import { SAMPLE_PLACES as places } from './places';

export interface SampleRoute {
  stops: { origin: NamedPoint; via?: NamedPoint[]; destination: NamedPoint };
  /** The part that sample riders book, and that the dev panel suggests searching for. */
  segment: { from: NamedPoint; to: NamedPoint };
  /** The time between a driver's rides. It exceeds the drive at any hour, and divides a day. */
  turnaroundMin: 144 | 288;
  platePrefix: string;
}

export const SAMPLE_ROUTES = {
  puneToMumbai: {
    stops: { origin: places.pune, destination: places.mumbai },
    segment: { from: places.lonavala, to: places.panvel },
    turnaroundMin: 288,
    platePrefix: 'MH 12',
  },
  hebbalToElectronicCity: {
    stops: {
      origin: places.hebbal,
      via: [places.marathahalli],
      destination: places.electronicCity,
    },
    segment: { from: places.marathahalli, to: places.silkBoard },
    turnaroundMin: 144,
    platePrefix: 'KA 04',
  },
  whitefieldToElectronicCity: {
    stops: { origin: places.whitefield, destination: places.electronicCity },
    segment: { from: places.whitefield, to: places.electronicCity },
    turnaroundMin: 144,
    platePrefix: 'KA 53',
  },
  hinjewadiToShivajinagar: {
    stops: { origin: places.hinjewadi, destination: places.shivajinagar },
    segment: { from: places.wakad, to: places.puneUniversity },
    turnaroundMin: 144,
    platePrefix: 'MH 14',
  },
} satisfies Record<string, SampleRoute>;

export function reverseRoute({ stops, segment, ...route }: SampleRoute): SampleRoute {
  return {
    ...route,
    stops: { origin: stops.destination, via: stops.via?.toReversed(), destination: stops.origin },
    segment: { from: segment.to, to: segment.from },
  };
}
