import type { RideRatings } from '@ekraah/core/api/ratings';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  confirmDiscard,
  Note,
  Sheet,
  StatusHeader,
  useSchemaForm,
} from '../../../design-system';
import { formatDistance, formatNumber } from '../../../i18n';
import { showToast } from '../../../services';
import { useRateCoTravellers } from '../queries';
import { CoTravellerCard } from './CoTravellerCard';
import { listStarredRatings, ratingFormSchema } from './rating-form';

interface RatingSheetProps {
  rideId: string;
  trip: RideRatings;
  onClose: () => void;
}

export function RatingSheet({ rideId, trip, onClose }: RatingSheetProps) {
  const { t } = useTranslation(['ratings', 'common']);
  const { control, handleSubmit } = useSchemaForm(ratingFormSchema, {
    ratings: trip.coTravellers.map(({ person }) => ({ toId: person.id, comment: '' })),
  });
  const rateMutation = useRateCoTravellers();
  const drafts = useWatch({ control, name: 'ratings' });

  const findCoTraveller = (toId: string) =>
    trip.coTravellers.find(({ person }) => person.id === toId);
  const isUnrated = ({ toId }: { toId: string }) => findCoTraveller(toId)?.rating === null;
  const openDrafts = drafts.filter(isUnrated);
  const hasInput = openDrafts.some(({ stars, comment }) => Boolean(stars ?? comment?.trim()));

  const submitRatings = handleSubmit(async (values) => {
    const ratings = listStarredRatings(values).filter(isUnrated);
    await rateMutation.mutateAsync({ params: { id: rideId }, body: { ratings } });
    onClose();
    showToast(t('sheet.thanks'));
  });

  async function requestClose(): Promise<void> {
    if (!hasInput || (await confirmDiscard())) onClose();
  }

  const footer =
    openDrafts.length > 0 ? (
      <Button label={t('sheet.submit')} isDisabled={!hasInput} onPress={submitRatings} />
    ) : (
      <Button variant="secondary" label={t('common:actions.done')} onPress={onClose} />
    );

  return (
    <Sheet isOpen title={t('sheet.title')} footer={footer} onClose={() => void requestClose()}>
      <StatusHeader
        size="small"
        icon="checkmark"
        tone="success"
        title={t('sheet.finished')}
        message={t('sheet.totals', {
          distance: formatDistance(trip.distanceKm),
          co2Kg: formatNumber(trip.co2SavedKg),
        })}
      />
      {drafts.map(({ toId }, index) => {
        const coTraveller = findCoTraveller(toId);
        return (
          coTraveller && (
            <CoTravellerCard key={toId} control={control} index={index} {...coTraveller} />
          )
        );
      })}
      {openDrafts.length > 0 && <Note message={t('sheet.note')} />}
    </Sheet>
  );
}
