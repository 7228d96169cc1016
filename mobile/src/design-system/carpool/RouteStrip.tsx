import { RADIUS } from '@ekraah/core/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDistance } from '../../i18n';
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
  const dotStyle = [styles.dot, { borderColor: colors.markerRing }];

  return (
    <View accessible role="img" aria-label={label} style={styles.strip}>
      <View style={[styles.bar, styles.track, { backgroundColor: colors.track }]} />
      <View style={{ flexGrow: pickupKm }} />
      <View style={[dotStyle, { backgroundColor: colors.pickup }]} />
      <View style={[styles.bar, { flexGrow: dropKm - pickupKm, backgroundColor: colors.route }]} />
      <View style={[dotStyle, { backgroundColor: colors.drop }]} />
      <View style={{ flexGrow: Math.max(0, distanceKm - dropKm) }} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center' },
  bar: { height: 4 },
  track: { position: 'absolute', left: 0, right: 0, borderRadius: RADIUS.round },
  dot: { width: 14, height: 14, borderWidth: 2, borderRadius: RADIUS.round },
});
