.workbench {
  display: flex;
  flex: 1;
  height: 100dvh;
  background: radial-gradient(circle at 38% 45%, var(--map-road-minor), var(--map-ground) 70%);
  color: var(--color-text);
  font:
    13px/18px 'Inter Variable',
    sans-serif;
}

.workbench * {
  box-sizing: border-box;
}

.stage {
  position: relative;
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  overflow: clip;
  min-width: 0;
}

.stage-overlay {
  position: absolute;
  inset: 0;
  display: grid;
  gap: 12px;
  place-content: center;
  justify-items: center;
  padding: 16px;
  background: var(--color-scrim);
  backdrop-filter: blur(16px);
  text-align: center;
  accent-color: var(--color-primary);
}

.stage-overlay strong {
  font-size: 20px;
}

.sms-notification {
  position: absolute;
  inset: 8px 8px auto;
  display: grid;
  gap: 2px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--color-raised);
  box-shadow: 0 8px 24px var(--color-scrim);
  overflow-wrap: anywhere;
  pointer-events: none;
  animation: hide-notification 300ms 12s forwards;
}

@keyframes hide-notification {
  to {
    visibility: hidden;
    opacity: 0;
  }
}

.phone {
  position: absolute;
  inset: 0;
  background: var(--color-page);
}

.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.phone-framed {
  position: relative;
  flex: none;
  border: solid var(--map-road-casing);
  border-radius: 58px;
  box-shadow:
    0 0 0 2px var(--color-track),
    0 0 0 4px var(--color-card),
    0 30px 80px var(--color-scrim);
}

.phone-framed iframe {
  border-radius: 47px;
}

/* The camera cutout and the home indicator. */
.phone-framed::before,
.phone-framed::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 999px;
  pointer-events: none;
}

.phone-framed::before {
  top: 11px;
  width: 108px;
  height: 30px;
  background: var(--map-road-casing);
}

.phone-framed::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: var(--color-text);
  mix-blend-mode: difference;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 4px 38px 0 48px;
  font-size: 16px;
  font-weight: 600;
  mix-blend-mode: difference;
  pointer-events: none;
}

.sidebar,
.drawer {
  overflow-y: auto;
  border: 0;
  border-left: 1px solid var(--color-border);
  background: var(--color-page);
  color: inherit;
}

.drawer {
  width: min(360px, 90vw);
  height: 100dvh;
  max-height: none;
  margin: 0 0 0 auto;
  padding: 0;
}

.drawer::backdrop {
  background: var(--color-scrim);
}

.drawer-close {
  position: absolute;
  top: 18px;
  right: 16px;
}

/* No wider than the app's gutter, so that it covers none of the app's controls. */
.drawer-handle {
  position: fixed;
  top: 38%;
  right: 0;
  width: 16px;
  height: 64px;
  padding: 0;
  border: 0;
  border-radius: 8px 0 0 8px;
  background: var(--color-selected);
  color: inherit;
  font:
    700 10px/16px 'Inter Variable',
    sans-serif;
  letter-spacing: 1px;
  text-transform: uppercase;
  writing-mode: vertical-rl;
  cursor: pointer;
}
