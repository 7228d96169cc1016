import type { MapMetadata } from '@ekraah/core/api/map-tiles';

interface MapCreditsProps extends Pick<MapMetadata, 'credits'> {
  /** A static map may sit inside a button, which cannot contain links. */
  hasLinks: boolean;
  bottom: number;
}

export function MapCredits({ credits, hasLinks, bottom }: MapCreditsProps) {
  return (
    <small className="map-credits" style={{ bottom }}>
      {credits.map(({ text, url }) =>
        hasLinks ? (
          <a key={text} href={url} target="_blank" rel="noreferrer">
            {text}
          </a>
        ) : (
          <span key={text}>{text}</span>
        ),
      )}
    </small>
  );
}
