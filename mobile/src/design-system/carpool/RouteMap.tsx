import type { MapMarker } from '@ekraah/core/map-view';
import { isRouteErased } from '@ekraah/core/privacy';
import { useTranslation } from 'react-i18next';
import { Card } from '../primitives/Card';
import { MapView } from './MapView';
import { useRouteOverlay, type RouteOverlayProps } from './use-route-overlay';

interface RouteMapProps extends RouteOverlayProps {
  height?: number;
  extraMarkers?: MapMarker[];
}

/** A card with the whole route in grey and the viewer's part in blue. */
export function RouteMap({ height = 228, extraMarkers = [], ...overlay }: RouteMapProps) {
  const { t } = useTranslation();
  const { points, lines, markers } = useRouteOverlay(overlay);
  if (isRouteErased(overlay.route)) return null;

  return (
    <Card padding="none" style={{ height, overflow: 'hidden' }}>
      <MapView
        accessibilityLabel={t('route.map')}
        camera={{ kind: 'fit', points }}
        lines={lines}
        markers={[...extraMarkers, ...markers]}
      />
    </Card>
  );
}
