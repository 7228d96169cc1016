import { getBounds, INDIA_BOUNDS, offsetPoint, type Bounds } from '@ekraah/core/geometry';
import type { MapCamera, MapViewProps } from '@ekraah/core/map-view';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useStableValue } from './use-stable-value';

const MAX_FIT_MARGIN_PX = 36;
const FIT_MARGIN_RATIO = 0.16;
const MAX_FIT_ZOOM = 15;
const MOVE_DURATION_MS = 600;

type Viewport = Required<Pick<MapViewProps, 'camera' | 'insets'>>;

/** Moves the map when the camera's values change, and reports the user's own moves. */
export function useCamera(
  map: MapLibreMap | null,
  options: Viewport & Pick<MapViewProps, 'onCenterChange'>,
): void {
  const camera = useStableValue(options.camera);
  const insets = useStableValue(options.insets);
  const positionedMapRef = useRef<MapLibreMap>(null);
  const hasUserMovedRef = useRef(false);
  const reportCenter = useEffectEvent((movedMap: MapLibreMap) => {
    const { lat, lng } = movedMap.getCenter();
    options.onCenterChange?.({ lat, lng });
  });

  useEffect(() => {
    hasUserMovedRef.current = false;
  }, [camera]);

  useEffect(() => {
    if (!map) return;
    const applyCamera = (duration: number) => {
      if (!hasUserMovedRef.current) moveCamera(map, { camera, insets }, duration);
    };
    applyCamera(positionedMapRef.current === map ? MOVE_DURATION_MS : 0);
    positionedMapRef.current = map;

    const subscriptions = [
      map.on('resize', () => applyCamera(0)),
      map.on('move', ({ originalEvent }) => {
        if (originalEvent) hasUserMovedRef.current = true;
      }),
      map.on('moveend', () => {
        if (hasUserMovedRef.current) reportCenter(map);
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [map, camera, insets]);
}

function moveCamera(map: MapLibreMap, { camera, insets }: Viewport, duration: number): void {
  const { clientWidth, clientHeight } = map.getContainer();
  const visibleSize = Math.min(clientWidth, clientHeight - insets.top - insets.bottom);
  // A hidden map has no size. It is positioned by the resize event that reveals it.
  if (visibleSize <= 0) return;

  const isFit = camera.kind === 'fit';
  const margin = isFit ? Math.min(MAX_FIT_MARGIN_PX, visibleSize * FIT_MARGIN_RATIO) : 0;
  const { west, south, east, north } = getCameraBounds(camera);
  map.fitBounds([west, south, east, north], {
    padding: {
      top: insets.top + margin,
      bottom: insets.bottom + margin,
      left: margin,
      right: margin,
    },
    maxZoom: isFit ? MAX_FIT_ZOOM : map.getMaxZoom(),
    linear: true,
    duration,
  });
}

function getCameraBounds(camera: MapCamera): Bounds {
  if (camera.kind === 'fit') {
    return camera.points.length > 0 ? getBounds(camera.points) : INDIA_BOUNDS;
  }
  const radiusKm = camera.spanKm / 2;
  return getBounds([
    offsetPoint(camera.center, -radiusKm, -radiusKm),
    offsetPoint(camera.center, radiusKm, radiusKm),
  ]);
}
