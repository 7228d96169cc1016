import type { SosIncident } from '@ekraah/core/api/safety';
import type { LatLng } from '@ekraah/core/geometry';
import { useTranslation } from 'react-i18next';
import { Pill, PositionPills, RouteMap } from '../../components';
import { useNearestPlace } from './queries';

export function IncidentMap({ incident }: { incident: SosIncident }) {
  const { t } = useTranslation('console');
  const { ride, carPosition: car, position: sos } = incident;
  const position = sos ?? car;
  return (
    <div className="detail-map">
      <RouteMap route={ride} car={car} sos={sos} />
      <div className="map-overlay">
        {position && <NearestPlace position={position} />}
        <PositionPills sos={sos} car={car} />
        {sos?.source !== 'sender' && (
          <Pill tone="warning">
            {t(position ? 'incidents.carPosition' : 'incidents.noPosition')}
          </Pill>
        )}
      </div>
    </div>
  );
}

function NearestPlace({ position }: { position: LatLng }) {
  const place = useNearestPlace(position);
  return (
    place && <Pill tone="neutral">{[place.label, place.area].filter(Boolean).join(', ')}</Pill>
  );
}
