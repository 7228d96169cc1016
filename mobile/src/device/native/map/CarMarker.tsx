import type { MapMarker } from '@ekraah/core/map-view';
import { SECOND_MS } from '@ekraah/core/time';
import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, View } from 'react-native';
import { MarkerAnimated } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../design-system';

const GLIDE_DURATION_MS = 2 * SECOND_MS;

/** An arrow that glides to each new position. */
export function CarMarker({
  position: { lat, lng },
  bearingDegrees = 0,
  accessibilityLabel,
}: Omit<MapMarker, 'kind'>) {
  const { colors, map } = useTheme();
  const [coordinate] = useState(() => new Animated.ValueXY({ x: lng, y: lat }));
  const duration = useReducedMotion() ? 0 : GLIDE_DURATION_MS;
  // Apple's map ignores a marker's `rotation`, so there the arrow itself turns.
  const arrowDegrees = Platform.OS === 'ios' ? bearingDegrees : 0;

  useEffect(() => {
    const glide = Animated.timing(coordinate, {
      toValue: { x: lng, y: lat },
      duration,
      easing: Easing.linear,
      useNativeDriver: false,
    });
    glide.start();
    return () => glide.stop();
  }, [coordinate, lat, lng, duration]);

  return (
    <MarkerAnimated
      flat
      coordinate={{ latitude: coordinate.y, longitude: coordinate.x }}
      anchor={{ x: 0.5, y: 0.5 }}
      rotation={bearingDegrees}
      zIndex={1}
      accessibilityLabel={accessibilityLabel}
    >
      <View collapsable={false}>
        <Svg width={48} height={48}>
          <Circle cx={24} cy={24} r={24} fill={map.routeGlow} />
          <Circle cx={24} cy={24} r={14} fill={colors.markerRing} />
          <Path
            d="M24 16L30 31L24 27.5L18 31Z"
            fill={colors.primary}
            transform={`rotate(${arrowDegrees} 24 24)`}
          />
        </Svg>
      </View>
    </MarkerAnimated>
  );
}
