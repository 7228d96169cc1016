import { onlineManager } from '@tanstack/react-query';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect } from 'react';
import { TILE_SOURCE_ID } from './base-layers';

/** Reloads the tiles after a reconnection, because MapLibre never retries one that failed. */
export function useTileRecovery(map: MapLibreMap | null): void {
  useEffect(
    () =>
      onlineManager.subscribe((isOnline) => {
        if (isOnline && map?.getSource(TILE_SOURCE_ID)) map.refreshTiles(TILE_SOURCE_ID);
      }),
    [map],
  );
}
