import { useTranslation } from 'react-i18next';
import { useScreenExit, type ScreenProps } from '../../navigation';
import { getNow, useCurrentUser } from '../../services';
import { DriverGate } from './DriverGate';
import { createBlankDraft, createReturnDraft } from './form/offer-draft';
import { OfferFormScreen } from './form/OfferFormScreen';
import { usePublishOffer } from './use-publish-offer';

export function OfferRideScreen({ route }: ScreenProps<'OfferRide'>) {
  const { t } = useTranslation('offerRide');
  const { replaceScreen } = useScreenExit();
  const { preferences } = useCurrentUser();
  const publishOffer = usePublishOffer();
  const returnOf = route.params?.returnOf;
  const title = t(returnOf ? 'returnTrip.title' : 'title');

  return (
    <DriverGate title={title}>
      {(vehicles) => (
        <OfferFormScreen
          title={title}
          target={{ kind: 'new' }}
          vehicles={vehicles}
          initialDraft={
            returnOf
              ? createReturnDraft(returnOf, getNow())
              : createBlankDraft(vehicles[0], preferences, getNow())
          }
          saveOffer={publishOffer}
          onSaved={(result) =>
            replaceScreen('RidePublished', { ...result, isReturnTrip: returnOf !== undefined })
          }
        />
      )}
    </DriverGate>
  );
}
