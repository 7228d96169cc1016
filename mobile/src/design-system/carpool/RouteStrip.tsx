import { RADIUS } from '@ekraah/core/tokens';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDistance } from '../../i18n';
import { getFillStyle } from '../theme/memoize-style';
import { useTheme } from '../theme/ThemeProvider';

interface RouteStripProps {
  distanceKm: number;
  /** A quote or a booking. */
  segment: { pickupKm: number; dropKm: number };
}

/** The whole ride as a grey bar, with one rider's part in blue. */
export function RouteStrip({ distanceKm, segment: { pickupKm, dropKm } }: RouteStripProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t('route.share', {
    part: formatDistance(dropKm - pickupKm),
    whole: formatDistance(distanceKm),
  });

  return (
    <View accessible role="img" aria-label={label} style={styles.strip}>
      <Track />
      <View style={{ flexGrow: pickupKm }} />
      <Dot kind="pickup" />
      <View style={[styles.bar, getFillStyle(colors.route), { flexGrow: dropKm - pickupKm }]} />
      <Dot kind="drop" />
      <View style={{ flexGrow: Math.max(0, distanceKm - dropKm) }} />
    </View>
  );
}

const Track = memo(function Track() {
  const { colors } = useTheme();
  return <View style={[styles.bar, styles.track, getFillStyle(colors.track)]} />;
});

const Dot = memo(function Dot({ kind }: { kind: 'pickup' | 'drop' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.dot, { borderColor: colors.markerRing, backgroundColor: colors[kind] }]} />
  );
});

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center' },
  bar: { height: 4 },
  track: { position: 'absolute', left: 0, right: 0, borderRadius: RADIUS.round },
  dot: { width: 14, height: 14, borderWidth: 2, borderRadius: RADIUS.round },
});
