import type { CarPosition } from '@ekraah/core/api/tracking';
import type { SosPosition } from '@ekraah/core/api/trip-sharing';
import { formatCoordinates } from '@ekraah/core/geometry';
import { MINUTE_MS } from '@ekraah/core/time';
import { useTranslation } from 'react-i18next';
import { Pill } from './Pill';
import { PositionAge } from './PositionAge';

/** The age and coordinates of the SOS position, or else of the car. */
export function PositionPills({ sos, car }: { sos: SosPosition | null; car: CarPosition | null }) {
  const { t } = useTranslation();
  const position = sos ?? car;
  if (!position) return null;
  return (
    <>
      <PositionAge at={position.at} />
      <Pill tone="neutral">{formatCoordinates(position)}</Pill>
      {sos && car && isCarPositionNewer(car, sos) && (
        <>
          <PositionAge at={car.at} subject={t('map.car')} />
          <Pill tone="neutral">{formatCoordinates(car)}</Pill>
        </>
      )}
    </>
  );
}

/** The sender's phone has stopped reporting, while the car has not. */
export function isCarPositionNewer(car: CarPosition, sos: SosPosition): boolean {
  return Date.parse(car.at) - Date.parse(sos.at) > MINUTE_MS;
}
