import { useTranslation } from 'react-i18next';
import { Button, ListGroup, ListRow } from '../../../design-system';
import { useRideRatings } from '../queries';
import { openRatingSheet } from './sheet-store';

/** For a trip that the user has finished. Shows nothing if they travelled alone. */
export function RateTripCard({ rideId }: { rideId: string }) {
  const entry = useRatingEntry(rideId);
  return (
    entry && (
      <ListGroup>
        <ListRow icon="star" tone="warning" {...entry} />
      </ListGroup>
    )
  );
}

export function RateTripButton({ rideId }: { rideId: string }) {
  const entry = useRatingEntry(rideId);
  return (
    entry && <Button variant="secondary" icon="star" label={entry.title} onPress={entry.onPress} />
  );
}

function useRatingEntry(rideId: string) {
  const { t } = useTranslation('ratings');
  const coTravellers = useRideRatings(rideId).data?.coTravellers ?? [];
  if (coTravellers.length === 0) return null;

  const names = coTravellers
    .flatMap(({ person, rating }) => (rating ? [] : person.name))
    .join(', ');
  return {
    title: t(names ? 'sheet.title' : 'entry.rated'),
    subtitle: names ? t('entry.question', { names }) : t('sheet.thanks'),
    onPress: () => openRatingSheet(rideId),
  };
}
