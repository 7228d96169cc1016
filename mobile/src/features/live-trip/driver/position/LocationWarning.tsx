import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../../../design-system';
import { getDevice, useIsOnline } from '../../../../services';
import { positionStore } from './position-store';

/** Tells the driver why their riders cannot see the car. */
export function LocationWarning() {
  const { t } = useTranslation('liveTrip', { keyPrefix: 'driver.warnings' });
  const failure = useStore(positionStore, (state) => state.failure);
  const isOnline = useIsOnline();

  if (failure) {
    const label = t(failure === 'denied' ? 'allow' : 'turnOn');
    return (
      <Banner
        tone="danger"
        message={t(failure)}
        action={{ label, onPress: requestLocationAccess }}
      />
    );
  }
  return isOnline ? null : <Banner tone="warning" icon="cloud-offline" message={t('offline')} />;
}

async function requestLocationAccess(): Promise<void> {
  const { location, openSettings } = getDevice();
  if ((await location.requestPermission()) !== 'granted') await openSettings();
}
