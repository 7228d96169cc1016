import type { MapMarker } from '@ekraah/core/map-view';
import { RADIUS, SPACE, type ColorRole } from '@ekraah/core/tokens';
import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { Text, useTheme } from '../../../design-system';
import { toCoordinate } from './map-geometry';

const CAPTION_HEIGHT = 22;

const DOTS = {
  pickup: { size: 18, borderWidth: 3, fill: 'pickup', ring: 'markerRing' },
  drop: { size: 18, borderWidth: 3, fill: 'drop', ring: 'markerRing' },
  sos: { size: 24, borderWidth: 3, fill: 'sos', ring: 'markerRing' },
  stop: { size: 10, borderWidth: 1.5, fill: 'page', ring: 'text' },
} satisfies Record<string, { size: number; borderWidth: number; fill: ColorRole; ring: ColorRole }>;

export function PointMarker({
  kind,
  position,
  caption,
  accessibilityLabel,
  onPress,
}: MapMarker & { kind: keyof typeof DOTS }) {
  const { colors } = useTheme();
  const { size, borderWidth, fill, ring } = DOTS[kind];
  const dotStyle = {
    width: size,
    height: size,
    borderWidth,
    borderRadius: RADIUS.round,
    borderColor: colors[ring],
    backgroundColor: colors[fill],
  };

  return (
    <Marker
      coordinate={toCoordinate(position)}
      anchor={{ x: 0.5, y: 0.5 }}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
    >
      <View collapsable={false} style={caption !== undefined && styles.captioned}>
        {caption !== undefined && (
          <View style={[styles.caption, { backgroundColor: colors.card }]}>
            <Text variant="smallStrong" numberOfLines={1} allowFontScaling={false}>
              {caption}
            </Text>
          </View>
        )}
        <View style={[styles.dot, dotStyle]} />
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  // The padding balances the caption, so that the dot stays on the marker's centre.
  captioned: { alignItems: 'center', paddingBottom: CAPTION_HEIGHT },
  caption: {
    height: CAPTION_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.chip,
  },
  dot: { margin: SPACE.xs },
});
