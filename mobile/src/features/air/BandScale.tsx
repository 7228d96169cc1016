import { AIR_BANDS } from '@ekraah/core/air';
import type { AirQuality } from '@ekraah/core/api/air';
import { RADIUS, SPACE } from '@ekraah/core/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Stack, Text, useTheme } from '../../design-system';
import { BAND_TONES, formatBandRange, getBandFraction } from './band-scale';

/** The four bands side by side, with a marker at the reading. */
export function BandScale({ reading }: { reading: AirQuality }) {
  const { t } = useTranslation('air');
  const { colors } = useTheme();
  const markerColors = { backgroundColor: colors.text, borderColor: colors.card };

  return (
    <Row gap="xs" align="flex-start">
      {AIR_BANDS.map((band) => (
        <Stack key={band} flex accessible gap="none">
          <Row gap="none" style={[styles.bar, { backgroundColor: colors[BAND_TONES[band]] }]}>
            {band === reading.band && (
              <>
                <View style={{ flexGrow: getBandFraction(reading.aqi) }} />
                <View style={[styles.marker, markerColors]} />
                <View style={{ flexGrow: 1 - getBandFraction(reading.aqi) }} />
              </>
            )}
          </Row>
          <Text
            variant="smallStrong"
            color={band === reading.band ? 'text' : 'muted'}
            maxFontSizeMultiplier={1.1}
          >
            {t(`bands.${band}.name`)}
          </Text>
          <Text variant="small" color="muted" maxFontSizeMultiplier={1.1}>
            {formatBandRange(band)}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { height: SPACE.sm, marginVertical: SPACE.sm, borderRadius: RADIUS.round },
  marker: { width: SPACE.xl, height: SPACE.xl, borderWidth: 3, borderRadius: RADIUS.round },
});
