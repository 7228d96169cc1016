import type { Quote } from '@ekraah/core/entities';
import { getDistanceKm, type LatLng } from '@ekraah/core/geometry';
import type { TimelineStop } from '../../../design-system';
import { formatDistance, i18n } from '../../../i18n';
import type { SegmentEnd } from './stop-choices';

const NEGLIGIBLE_GAP_KM = 0.03;

/**
 * The timeline stops of a quote. Gaps are measured from the rider's own `from` and `to`, because
 * the quote's gaps are zero once the rider has moved an end onto the route.
 */
export function getQuoteStops(
  quote: Quote,
  { from, to }: { from?: LatLng; to?: LatLng },
): Record<SegmentEnd, TimelineStop> {
  return {
    pickup: {
      kind: 'pickup',
      title: quote.pickup.label,
      at: quote.pickupAt,
      caption: formatGap('pickup', from && getDistanceKm(from, quote.pickup)),
    },
    drop: {
      kind: 'drop',
      title: quote.drop.label,
      at: quote.dropAt,
      caption: formatGap('drop', to && getDistanceKm(quote.drop, to)),
    },
  };
}

function formatGap(end: SegmentEnd, gapKm: number | undefined): string {
  if (gapKm === undefined) return i18n.t(`rideDetail:${end}.caption`);
  if (gapKm < NEGLIGIBLE_GAP_KM) return i18n.t(`rideDetail:${end}.noGap`);
  return i18n.t(`rideDetail:${end}.gap`, { distance: formatDistance(gapKm) });
}
