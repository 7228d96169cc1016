import { getDistanceKm, type NamedPoint } from '@ekraah/core/geometry';
import { useTranslation } from 'react-i18next';
import { ListGroup, Note, QueryState, SectionLabel, SkeletonList } from '../../../design-system';
import { formatDistance } from '../../../i18n';
import { PlaceRow, toNamedPoint } from '../../places';
import { useSuggestedPoints } from '../queries';
import type { CriteriaChangeHandler } from '../search-criteria';
import type { TripEnd } from './PlacesCard';

interface SuggestedPointsProps {
  end: TripEnd;
  point: NamedPoint;
  onChange: CriteriaChangeHandler;
}

export function SuggestedPoints({ end, point, onChange }: SuggestedPointsProps) {
  const { t } = useTranslation('findRide', { keyPrefix: 'points' });
  const pointsQuery = useSuggestedPoints(point);

  return (
    <>
      <SectionLabel title={t(end, { place: point.label })} />
      <QueryState query={pointsQuery} skeleton={<SkeletonList shape="row" count={2} />}>
        {(places) =>
          places.length === 0 ? (
            <Note message={t('none')} />
          ) : (
            <ListGroup>
              {places.map((place) => (
                <PlaceRow
                  key={place.label}
                  place={place}
                  subtitle={t('distance', {
                    distance: formatDistance(getDistanceKm(point, place)),
                  })}
                  onSelect={() => onChange({ [end]: toNamedPoint(place) })}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryState>
    </>
  );
}
