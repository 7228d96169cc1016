import { getDistanceKm, type LatLng } from '@ekraah/core/geometry';
import type { MapMarker } from '@ekraah/core/map-view';
import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

const GLIDE_DURATION_MS = 1500;
const MAX_GLIDE_KM = 2;

export function MarkerView({ map, marker }: { map: MapLibreMap; marker: MapMarker }) {
  const { accessibilityLabel, bearingDegrees = 0, caption, kind, onPress } = marker;
  const { lat, lng } = marker.position;
  const [anchor] = useState(() => createAnchor({ lat, lng }));

  useEffect(() => {
    anchor.addTo(map);
    // MapLibre labels every marker "Map marker". The content has its own label.
    anchor.getElement().removeAttribute('aria-label');
    return () => void anchor.remove();
  }, [anchor, map]);

  useEffect(() => {
    const target = { lat, lng };
    if (kind === 'car' && canGlide(anchor.getLngLat(), target)) return startGlide(anchor, target);
    anchor.setLngLat(target);
  }, [anchor, kind, lat, lng]);

  const Element = onPress ? 'button' : 'div';
  return createPortal(
    <Element
      className={`map-marker map-marker-${kind}`}
      role={onPress ? undefined : 'img'}
      aria-label={accessibilityLabel}
      onClick={onPress}
    >
      {kind === 'car' && (
        <svg viewBox="0 0 16 16" style={{ rotate: `${bearingDegrees}deg` }} aria-hidden>
          <path d="M8 1 13.6 14 8 11 2.4 14Z" />
        </svg>
      )}
      {caption && <span className="map-marker-caption">{caption}</span>}
    </Element>,
    anchor.getElement(),
  );
}

function createAnchor(position: LatLng): Marker {
  const element = document.createElement('div');
  element.role = 'presentation';
  return new Marker({ element, subpixelPositioning: true }).setLngLat(position);
}

function canGlide(from: LatLng, to: LatLng): boolean {
  const distanceKm = getDistanceKm(from, to);
  const prefersReducedMotion = matchMedia('(prefers-reduced-motion: reduce)').matches;
  return distanceKm > 0 && distanceKm <= MAX_GLIDE_KM && !prefersReducedMotion;
}

/** Moves only the marker's element, so the map is not repainted. Returns a function that cancels. */
function startGlide(anchor: Marker, to: LatLng): () => void {
  const from = anchor.getLngLat();
  const startTime = performance.now();
  let frameId = requestAnimationFrame(function drawFrame() {
    const progress = Math.min(1, (performance.now() - startTime) / GLIDE_DURATION_MS);
    anchor.setLngLat({
      lat: from.lat + (to.lat - from.lat) * progress,
      lng: from.lng + (to.lng - from.lng) * progress,
    });
    if (progress < 1) frameId = requestAnimationFrame(drawFrame);
  });
  return () => cancelAnimationFrame(frameId);
}
