import type { Roster } from '@ekraah/core/api/trips';
import { pickRideOffer } from '@ekraah/core/entities';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListGroup, ListRow, Note } from '../../../design-system';
import { formatRoute } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { CancelRideSheet } from './CancelRideSheet';
import { SeatsOfferedRow } from './SeatsOfferedRow';

export function RideActions({ roster }: { roster: Roster }) {
  const { t } = useTranslation('trips', { keyPrefix: 'actions' });
  const navigation = useAppNavigation();
  const [isCancelling, setIsCancelling] = useState(false);
  const { ride, isEditable } = roster;
  const { id: rideId, seriesId } = ride;
  const hasFixedTerms = ride.status === 'scheduled' && !isEditable;

  function offerReturnTrip(): void {
    const { departAt, durationMin } = ride;
    navigation.navigate('OfferRide', {
      returnOf: { offer: pickRideOffer(ride), departAt, durationMin },
    });
  }

  return (
    <>
      <ListGroup>
        {isEditable && (
          <ListRow
            icon="create-outline"
            title={t('edit')}
            onPress={() => navigation.navigate('EditRide', { rideId })}
          />
        )}
        {hasFixedTerms && <SeatsOfferedRow roster={roster} />}
        {seriesId !== null && (
          <ListRow
            icon="repeat"
            title={t('series')}
            subtitle={t('seriesHint')}
            onPress={() => navigation.navigate('Series', { seriesId }, { pop: true })}
          />
        )}
        <ListRow
          icon="swap-vertical"
          title={t('returnTrip')}
          subtitle={formatRoute(ride.destination, ride.origin)}
          onPress={offerReturnTrip}
        />
      </ListGroup>
      {hasFixedTerms && <Note icon="lock-closed-outline" message={t('notEditable')} />}
      {ride.endedAt === null && (
        <Button variant="danger" label={t('cancel')} onPress={() => setIsCancelling(true)} />
      )}
      <CancelRideSheet
        roster={roster}
        isOpen={isCancelling}
        onClose={() => setIsCancelling(false)}
      />
    </>
  );
}
