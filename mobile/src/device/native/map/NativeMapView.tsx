import type { MapViewProps } from '@ekraah/core/map-view';
import { PALETTES } from '@ekraah/core/tokens';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Polyline } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { CarMarker } from './CarMarker';
import { GOOGLE_MAP_STYLES } from './google-map-styles';
import { toCoordinate, toRegion } from './map-geometry';
import { PointMarker } from './PointMarker';

const CAMERA_ANIMATION_MS = 600;

export function NativeMapView({
  accessibilityLabel,
  colorScheme,
  camera,
  insets = { top: 0, bottom: 0 },
  lines = [],
  markers = [],
  isInteractive = false,
  onCenterChange,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  // Google Maps rejects a duration of 0.
  const durationMs = useReducedMotion() ? 1 : CAMERA_ANIMATION_MS;
  const { map } = PALETTES[colorScheme];
  const region = toRegion(camera);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const takesTouches = isInteractive || markers.some((marker) => marker.onPress);

  useEffect(() => {
    if (!isReady) return;
    mapRef.current?.animateToRegion(
      { latitude, longitude, latitudeDelta, longitudeDelta },
      durationMs,
    );
  }, [
    isReady,
    latitude,
    longitude,
    latitudeDelta,
    longitudeDelta,
    insets.top,
    insets.bottom,
    durationMs,
  ]);

  return (
    <View style={[StyleSheet.absoluteFill, { pointerEvents: takesTouches ? 'auto' : 'none' }]}>
      <MapView
        ref={mapRef}
        accessibilityLabel={accessibilityLabel}
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        userInterfaceStyle={colorScheme}
        customMapStyle={GOOGLE_MAP_STYLES[colorScheme]}
        // Android throws if the padding is set before the map is ready.
        mapPadding={isReady ? { ...insets, left: 0, right: 0 } : undefined}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={(center) =>
          onCenterChange?.({ lat: center.latitude, lng: center.longitude })
        }
      >
        {lines.map(({ id, kind, points }) => (
          <Polyline
            key={id}
            coordinates={points.map(toCoordinate)}
            {...(kind === 'active'
              ? { strokeColor: map.routeActive, strokeWidth: 5, zIndex: 2 }
              : { strokeColor: map.routeInactive, strokeWidth: 4, zIndex: 1 })}
          />
        ))}
        {markers.map(({ kind, ...marker }) =>
          kind === 'car' ? (
            <CarMarker key={marker.id} {...marker} />
          ) : (
            <PointMarker key={marker.id} kind={kind} {...marker} />
          ),
        )}
      </MapView>
    </View>
  );
}
