import { MIN_TOUCH_SIZE, SPACE } from '@ekraah/core/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Pill, Row, Text, Touchable } from '../../design-system';
import { useAppNavigation } from '../../navigation';
import { BAND_TONES } from './band-scale';
import { useAirQuality } from './queries';

export function AirChip() {
  const { t } = useTranslation('air');
  const navigation = useAppNavigation();
  const reading = useAirQuality();
  if (!reading) return null;
  const { aqi, band } = reading;

  return (
    <Touchable onPress={() => navigation.navigate('AirQuality')} style={styles.target}>
      <Row wrap style={{ rowGap: SPACE.xs }}>
        <Pill
          icon="leaf"
          tone={BAND_TONES[band]}
          label={t('chip', { aqi, band: t(`bands.${band}.name`) })}
        />
        <Text variant="small" color="muted">
          {t(`bands.${band}.tip`)}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -SPACE.xs,
    marginBottom: -SPACE.md,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.md,
  },
});
