import type { NamedPoint } from '@ekraah/core/geometry';
import type { MapCamera, MapMarker } from '@ekraah/core/map-view';
import { useTranslation } from 'react-i18next';
import { Card, MapView, RouteMap } from '../../../design-system';
import type { OfferForm } from './use-offer-form';

const MAP_HEIGHT = 148;
const SINGLE_POINT_SPAN_KM = 12;
const INITIAL_CAMERA: MapCamera = { kind: 'center', center: { lat: 19.5, lng: 77 }, spanKm: 900 };

export function RoutePreview({ form: { draft, route, errors } }: { form: OfferForm }) {
  const { t } = useTranslation();
  if (route && !errors.destination) {
    const viaMarkers = draft.via.map((point, index) => toMarker(`via-${index}`, 'stop', point));
    return <RouteMap height={MAP_HEIGHT} route={route} extraMarkers={viaMarkers} />;
  }

  const point = draft.origin ?? draft.destination;
  return (
    <Card padding="none" style={{ height: MAP_HEIGHT, overflow: 'hidden' }}>
      <MapView
        accessibilityLabel={t('route.map')}
        camera={
          point ? { kind: 'center', center: point, spanKm: SINGLE_POINT_SPAN_KM } : INITIAL_CAMERA
        }
        markers={point ? [toMarker('end', draft.origin ? 'pickup' : 'drop', point)] : []}
      />
    </Card>
  );
}

function toMarker(id: string, kind: MapMarker['kind'], point: NamedPoint): MapMarker {
  return { id, kind, position: point, accessibilityLabel: point.label };
}
