import type { SosIncident } from '@ekraah/core/api/safety';
import type { SosPosition } from '@ekraah/core/api/trip-sharing';
import { useTranslation } from 'react-i18next';
import { Pill, PositionAge, RouteMap } from '../../components';
import { formatCoordinates } from '../../i18n/format';
import { useNearestPlace } from './queries';

export function IncidentMap({
  incident: { ride, carPosition, position },
}: {
  incident: SosIncident;
}) {
  const { t } = useTranslation('console');
  return (
    <div className="detail-map">
      <RouteMap route={ride} car={carPosition} sos={position} />
      <div className="map-overlay">
        {position ? (
          <PositionPills position={position} />
        ) : (
          <Pill tone="warning">{t('incidents.noPosition')}</Pill>
        )}
      </div>
    </div>
  );
}

function PositionPills({ position }: { position: SosPosition }) {
  const { t } = useTranslation('console');
  const place = useNearestPlace(position);
  return (
    <>
      <PositionAge at={position.at} />
      {place && <Pill tone="neutral">{[place.label, place.area].filter(Boolean).join(', ')}</Pill>}
      <Pill tone="neutral">{formatCoordinates(position)}</Pill>
      {position.source === 'car' && <Pill tone="warning">{t('incidents.carPosition')}</Pill>}
    </>
  );
}
