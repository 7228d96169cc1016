import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import { useEffect, useState, type RefObject } from 'react';
import { addBuiltUpPatterns } from './built-up-pattern';
import { LABEL_FONT_FAMILY } from './label-layers';

const MIN_ZOOM = 2;
const MAX_ZOOM = 18;

/** Creates a north-up map in the container. Returns null until it can take a style. */
export function useMapInstance(
  containerRef: RefObject<HTMLElement | null>,
  { isInteractive, workerUrl }: { isInteractive: boolean; workerUrl: string },
): MapLibreMap | null {
  const [readyMap, setReadyMap] = useState<MapLibreMap | null>(null);

  useEffect(() => {
    if (!containerRef.current) return;
    setWorkerUrl(workerUrl);
    const map = createMap(containerRef.current, isInteractive);
    if (!map) return;

    let isRemoved = false;
    // Glyphs are rasterised once, so a label drawn before its font loads keeps the fallback font.
    const fontLoaded = document.fonts.load(`1em "${LABEL_FONT_FAMILY}"`);
    void Promise.allSettled([map.once('style.load'), fontLoaded]).then(() => {
      if (isRemoved) return;
      addBuiltUpPatterns(map);
      setReadyMap(map);
    });
    return () => {
      isRemoved = true;
      setReadyMap(null);
      map.remove();
    };
  }, [containerRef, isInteractive, workerUrl]);

  return readyMap;
}

/** Returns null in a browser without WebGL, where the rest of the page must keep working. */
function createMap(container: HTMLElement, isInteractive: boolean): MapLibreMap | null {
  try {
    const map = new MapLibreMap({
      container,
      style: { version: 8, sources: {}, layers: [] },
      interactive: isInteractive,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      renderWorldCopies: false,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      // Fading labels in costs many frames, which are slow under software WebGL.
      fadeDuration: 0,
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    map.on('render', () => container.setAttribute('aria-busy', String(!map.loaded())));
    map.on('error', ({ error }) => {
      // Tiles are expected to fail offline, where the route and markers still draw.
      if (navigator.onLine) console.error(error);
    });
    return map;
  } catch (error) {
    console.warn('The map could not create a WebGL context', error);
    return null;
  }
}
