import { useTranslation } from 'react-i18next';
import { useScreenExit, type ScreenProps } from '../../navigation';
import { showToast } from '../../services';
import { useRoster } from '../trips';
import { DriverGate } from './DriverGate';
import { createDraft } from './form/offer-draft';
import { OfferFormScreen } from './form/OfferFormScreen';
import { FormFallback } from './FormFallback';
import { useEditRide } from './queries';

export function EditRideScreen({ route }: ScreenProps<'EditRide'>) {
  const { t } = useTranslation('offerRide', { keyPrefix: 'editRide' });
  const { closeScreen } = useScreenExit();
  const rosterQuery = useRoster(route.params.rideId);
  const editMutation = useEditRide();
  if (!rosterQuery.data) return <FormFallback title={t('title')} query={rosterQuery} />;

  const { ride } = rosterQuery.data;
  return (
    <DriverGate title={t('title')}>
      {(vehicles) => (
        <OfferFormScreen
          title={t('title')}
          target={{ kind: 'ride', id: ride.id }}
          vehicles={vehicles}
          initialDraft={createDraft({ offer: ride, departAt: ride.departAt })}
          saveOffer={({ offer, departAt }) =>
            editMutation.mutateAsync({ params: { id: ride.id }, body: { ...offer, departAt } })
          }
          onSaved={() => {
            showToast(t('saved'));
            closeScreen();
          }}
        />
      )}
    </DriverGate>
  );
}
