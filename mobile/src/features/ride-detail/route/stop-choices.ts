import type { RideDetail, RideStop } from '@ekraah/core/api/ride-detail';
import { getFarePerSeatInr } from '@ekraah/core/fares';
import { MIN_SEGMENT_KM } from '@ekraah/core/matching';

export type SegmentEnd = 'pickup' | 'drop';

interface StopChoice {
  stop: RideStop;
  farePerSeatInr: number;
}

/** The stops to which `end` of the quote can move while its other end stays. */
export function listStopChoices(
  { ride, stops, quote }: Pick<RideDetail, 'ride' | 'stops' | 'quote'>,
  end: SegmentEnd,
  now: Date,
): StopChoice[] {
  if (!quote) return [];
  return stops
    .map((stop) => ({
      stop,
      segmentKm: end === 'pickup' ? quote.dropKm - stop.km : stop.km - quote.pickupKm,
    }))
    .filter(({ stop, segmentKm }) => segmentKm >= MIN_SEGMENT_KM && new Date(stop.at) > now)
    .map(({ stop, segmentKm }) => ({ stop, farePerSeatInr: getFarePerSeatInr(ride, segmentKm) }));
}
