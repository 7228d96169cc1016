.map-view {
  position: absolute;
  inset: 0;
  isolation: isolate;
  overflow: hidden;
  background: var(--map-ground);
  font-family: var(--font-family);
}

.map-view .map-canvas {
  height: 100%;
  font: inherit;
}

.map-credits {
  position: absolute;
  right: 0;
  display: flex;
  gap: 6px;
  padding: 4px 12px;
  color: var(--map-label);
  font-size: 9px;
  text-shadow:
    0 0 3px var(--map-label-halo),
    0 0 3px var(--map-label-halo);
}

.map-credits a {
  color: inherit;
  text-decoration: none;
}

.map-marker {
  position: relative;
  display: grid;
  place-items: center;
  box-sizing: border-box;
  width: 19px;
  height: 19px;
  padding: 0;
  border: 3px solid var(--color-marker-ring);
  border-radius: 50%;
  font: inherit;
}

button.map-marker {
  cursor: pointer;
}

/* The touch target. */
button.map-marker::before {
  content: '';
  position: absolute;
  inset: calc(50% - 22px);
}

.map-marker-pickup {
  background: var(--color-pickup);
}

.map-marker-drop {
  background: var(--color-drop);
}

.map-marker-stop {
  width: 11px;
  height: 11px;
  border: 2px solid var(--color-text);
  background: var(--map-ground);
}

.map-marker-sos {
  width: 24px;
  height: 24px;
  background: var(--color-sos);
  box-shadow:
    0 0 0 8px var(--tint-danger),
    0 0 0 18px var(--tint-danger);
}

.map-marker-car {
  width: 28px;
  height: 28px;
  background: var(--color-marker-ring);
  box-shadow: 0 0 0 10px var(--map-route-glow);
}

.map-marker-car svg {
  width: 16px;
  fill: var(--color-primary);
}

.maplibregl-marker:has(.map-marker-pickup, .map-marker-drop) {
  z-index: 1;
}

.maplibregl-marker:has(.map-marker-car, .map-marker-sos) {
  z-index: 2;
}

.map-marker-caption {
  position: absolute;
  bottom: calc(100% + 7px);
  left: 50%;
  translate: -50%;
  overflow: hidden;
  max-width: 140px;
  padding: 3px 8px;
  border: 1px solid var(--color-border);
  border-radius: 8px;
  background: var(--color-card);
  color: var(--color-text);
  font-size: 12px;
  font-weight: 600;
  line-height: 16px;
  text-overflow: ellipsis;
  white-space: nowrap;
}
