import type { Booking } from '@ekraah/core/entities';
import type { TimedRoute } from '@ekraah/core/matching';
import { MINUTE_MS } from '@ekraah/core/time';
import { AT_STOP_KM, estimateArrival, type Stop } from '@ekraah/core/tracking';
import { useTranslation } from 'react-i18next';
import { MAX_BAR_FONT_SCALE, Row, Stack, Text } from '../../../design-system';
import { formatDistance, formatDuration, formatShortTime, formatTime } from '../../../i18n';
import { useNow } from '../../../services';
import type { TrackedTrip } from '../use-live-trip';

/** A longer headline takes a smaller size, so that it fits beside the boarding code. */
const MAX_HERO_LENGTH = 6;

interface ArrivalHeaderProps {
  trip: TrackedTrip;
  booking: Booking;
  route: TimedRoute;
  stop: Stop;
}

export function ArrivalHeader({ trip: { car }, booking, route, stop }: ArrivalHeaderProps) {
  const { t } = useTranslation('liveTrip', { keyPrefix: 'rider' });
  const now = useNow();
  const arrival = car && estimateArrival(route, car, stop.km, now);
  const isPickup = stop.kind === 'pickup';
  const place = t(`stop.${stop.kind}`, { place: stop.point.label });

  function describeArrival() {
    if (!arrival) {
      return { headline: formatTime(isPickup ? booking.pickupAt : booking.dropAt), caption: place };
    }
    if (arrival.distanceKm <= AT_STOP_KM) {
      return { headline: t(`reached.${stop.kind}`), caption: place };
    }
    return {
      headline: formatDuration(Math.ceil((arrival.at.getTime() - now.getTime()) / MINUTE_MS)),
      caption: `${place} · ${t('distance', { distance: formatDistance(arrival.distanceKm) })}`,
    };
  }

  const { headline, caption } = describeArrival();
  const sideValue = isPickup ? booking.boardingCode : arrival && formatShortTime(arrival.at);
  return (
    <Stack gap="xxs">
      <Row gap="md" align="flex-end">
        <Text flex role="heading" variant={headline.length > MAX_HERO_LENGTH ? 'title' : 'hero'}>
          {headline}
        </Text>
        {sideValue ? (
          <Stack accessible gap="none" align="flex-end">
            <Text variant="label" color="muted" maxFontSizeMultiplier={1.3}>
              {t(isPickup ? 'boardingCode' : 'arrivalTime')}
            </Text>
            <Text variant="title" color="accent">
              {sideValue}
            </Text>
          </Stack>
        ) : null}
      </Row>
      <Text color="muted" numberOfLines={3} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {caption}
      </Text>
    </Stack>
  );
}
