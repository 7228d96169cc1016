.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  align-content: start;
  min-height: 100%;
  padding: 16px;
}

.panel :is(h1, h2, p, ul) {
  margin: 0;
  padding: 0;
  list-style: none;
}

.panel h1 {
  font-size: 18px;
  font-weight: 800;
  letter-spacing: -0.3px;
  line-height: 24px;
}

.panel h2 {
  color: var(--color-accent);
  font-size: 11px;
  letter-spacing: 1px;
  text-transform: uppercase;
}

.panel p {
  color: var(--color-muted);
}

.panel a {
  color: var(--color-accent);
}

.panel time {
  font-size: 15px;
  font-weight: 700;
}

.panel p[role='alert'] {
  padding: 8px 12px;
  border-radius: 8px;
  background: var(--tint-danger);
  color: var(--color-danger);
}

.panel-section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 12px 14px 14px;
  border: 1px solid var(--color-border);
  border-radius: 16px;
  background: var(--color-card);
}

.panel-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.panel-row > * {
  flex: 1;
}

.panel-field {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 6px;
  align-items: center;
}

.panel-button,
.panel select,
.panel input[type='datetime-local'] {
  height: 34px;
  padding: 0 10px;
  border: 0;
  border-radius: 8px;
  background: var(--color-raised);
  color: inherit;
  font: inherit;
}

.panel-button {
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}

.panel-button:hover {
  filter: brightness(1.15);
}

.panel-button:disabled {
  opacity: 0.6;
  cursor: progress;
}

.panel-button-primary,
.panel-button[aria-pressed='true'] {
  background: var(--color-primary);
  color: var(--color-on-fill);
}

.panel [role='switch'] {
  width: 42px;
  height: 26px;
  margin: 0;
  border-radius: 13px;
  appearance: none;
  background: radial-gradient(circle, var(--color-on-fill) 10px, transparent 11px) left / 26px
    no-repeat var(--color-track);
  cursor: pointer;
  transition: background 0.15s;
}

.panel [role='switch']:checked {
  background-color: var(--color-primary);
  background-position: right;
}

.sms-list {
  display: grid;
  gap: 6px;
  overflow-y: auto;
  max-height: 150px;
}

.sms-list li {
  padding: 8px 10px;
  border-radius: 12px 12px 12px 4px;
  background: var(--color-raised);
  overflow-wrap: anywhere;
  white-space: pre-line;
}

@media (pointer: coarse) {
  .panel-button,
  .panel select,
  .panel input[type='datetime-local'] {
    height: 44px;
  }
}
