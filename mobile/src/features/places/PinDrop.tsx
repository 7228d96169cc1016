import { INDIA_BOUNDS, isInBounds, type LatLng, type NamedPoint } from '@ekraah/core/geometry';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Divider, Icon, MapView, Stack, Text } from '../../design-system';
import { useNearestPlace } from './queries';

const PIN_SIZE = 44;
const NEIGHBOURHOOD_SPAN_KM = 4;
const COUNTRY_VIEW = { center: { lat: 21.15, lng: 79.09 }, spanKm: 2400 };

interface PinDropProps {
  start: LatLng | undefined;
  onConfirm: (point: NamedPoint) => void;
}

/** A map that moves under a fixed pin. */
export function PinDrop({ start, onConfirm }: PinDropProps) {
  const { t } = useTranslation('places');
  const [initialView] = useState(
    start
      ? { center: { lat: start.lat, lng: start.lng }, spanKm: NEIGHBOURHOOD_SPAN_KM }
      : COUNTRY_VIEW,
  );
  const [position, setPosition] = useState(initialView.center);
  const isInIndia = isInBounds(position, INDIA_BOUNDS);
  const { data: place, isLoading } = useNearestPlace(isInIndia ? position : null);
  const label = place?.label ?? t('pin.unnamed');

  return (
    <>
      <Stack flex>
        <MapView
          isInteractive
          accessibilityLabel={t('pin.instruction')}
          camera={{ kind: 'center', ...initialView }}
          onCenterChange={setPosition}
        />
        <View style={[StyleSheet.absoluteFill, styles.pinLayer]}>
          <Icon name="location-sharp" size={PIN_SIZE} color="pickup" />
        </View>
      </Stack>
      <Divider />
      <Stack padding="lg" gap="lg">
        <Stack gap="xxs" aria-live="polite">
          <Text variant="figure" color={isLoading ? 'muted' : 'text'} numberOfLines={1}>
            {isLoading ? t('pin.naming') : label}
          </Text>
          <Text variant="caption" color={isInIndia ? 'muted' : 'danger'}>
            {t(isInIndia ? 'pin.instruction' : 'pin.outsideIndia')}
          </Text>
        </Stack>
        <Button
          label={t('pin.confirm')}
          isDisabled={!isInIndia || isLoading}
          onPress={() => onConfirm({ ...position, label })}
        />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  // The padding lifts the icon so that its tip is on the map's centre.
  pinLayer: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: PIN_SIZE,
    pointerEvents: 'none',
  },
});
