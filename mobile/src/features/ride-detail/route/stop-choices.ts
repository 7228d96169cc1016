import type { RideDetail, RideStop } from '@ekraah/core/api/ride-detail';
import type { Quote } from '@ekraah/core/entities';
import { getFarePerSeatInr } from '@ekraah/core/fares';
import { MIN_SEGMENT_KM } from '@ekraah/core/matching';

export type SegmentEnd = 'pickup' | 'drop';

interface StopChoice {
  stop: RideStop;
  farePerSeatInr: number;
}

/** Adds the ends of `quote` to `stops`. Each replaces a stop with the same label. */
export function addQuoteEnds(stops: RideStop[], quote: Quote | null): RideStop[] {
  if (!quote) return stops;
  const ends = [
    { ...quote.pickup, km: quote.pickupKm, at: quote.pickupAt },
    { ...quote.drop, km: quote.dropKm, at: quote.dropAt },
  ];
  const otherStops = stops.filter((stop) => ends.every((end) => end.label !== stop.label));
  return [...ends, ...otherStops].sort((left, right) => left.km - right.km);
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
