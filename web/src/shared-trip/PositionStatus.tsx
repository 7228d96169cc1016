import type { LatLng } from '@ekraah/core/geometry';
import { useTranslation } from 'react-i18next';
import { Pill, PositionAge } from '../components';
import { formatCoordinates } from '../i18n/format';

interface PositionStatusProps {
  position: (LatLng & { at: string }) | null;
  isOffline: boolean;
}

export function PositionStatus({ position, isOffline }: PositionStatusProps) {
  const { t } = useTranslation('trip');
  return (
    <div className="map-overlay">
      {position && (
        <>
          <PositionAge at={position.at} />
          <Pill tone="neutral">{formatCoordinates(position)}</Pill>
        </>
      )}
      <span role="status">{isOffline && <Pill tone="warning">{t('offline')}</Pill>}</span>
    </div>
  );
}
