.document-picker {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);

  [aria-pressed] {
    display: flex;
    align-items: center;
    gap: var(--space-sm);
    min-height: var(--touch-size);
    padding: 0 10px 0 var(--space-md);
    border: var(--hairline);
    border-radius: var(--radius-control);
    color: var(--color-muted);
    font: var(--font-control);
  }

  [aria-pressed]:hover {
    color: var(--color-text);
  }
  [aria-pressed='true'] {
    border-color: var(--color-accent);
    background: var(--color-card);
    color: var(--color-text);
  }
  .button {
    margin-left: auto;
  }
}

.document-comparison {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: var(--space-lg);

  > div {
    display: flex;
    flex: 2 1 240px;
    flex-direction: column;
    gap: inherit;
  }
  > div:first-child {
    flex: 3 1 340px;
  }
}

.document-thumbnail {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 190px;
  overflow: hidden;
  border: var(--hairline);
  border-radius: var(--radius-card);
  background: var(--color-card);
  cursor: zoom-in;

  &:hover {
    border-color: var(--color-track);
  }
  &[aria-busy='true'] {
    animation: pulse 1.4s ease-in-out infinite;
  }
}

.document-thumbnail-bar {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 10px var(--space-md) 10px var(--space-lg);
  .label {
    flex: 1;
  }
}

.document-thumbnail-image {
  position: relative;
  display: grid;
  flex: 1;
  place-items: center;
  background: var(--color-cabin);
  img {
    position: absolute;
    width: 100%;
    height: 100%;
    object-fit: contain;
  }
}

.image-viewer {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  width: 100%;
  height: 100%;

  header {
    flex-wrap: wrap;
    gap: var(--space-sm);
  }
  .row-text {
    min-width: 240px;
  }
}

.image-viewer-stage {
  container-type: size;
  flex: 1;
  overflow: hidden;
  border-radius: var(--radius-control);
  background: var(--color-page);
  cursor: grab;
}

.image-viewer-canvas {
  display: grid;
  place-content: center;
  width: 100cqw;
  height: 100cqh;

  img {
    width: 100cqw;
    height: 100cqh;
    object-fit: contain;
  }
  img[data-sideways='true'] {
    width: 100cqh;
    height: 100cqw;
  }
}
