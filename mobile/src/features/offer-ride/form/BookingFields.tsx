import { RIDE_MODES } from '@ekraah/core/entities';
import { MIN_SEAT_REUSE_KM } from '@ekraah/core/rides';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup, ListGroup, SwitchRow } from '../../../design-system';
import type { OfferForm } from './use-offer-form';

export function BookingFields({ form: { draft, route, setField } }: { form: OfferForm }) {
  const { t } = useTranslation('offerRide', { keyPrefix: 'booking' });
  return (
    <>
      <ChoiceGroup
        label={t('label')}
        hint={t(`modeHints.${draft.mode}`)}
        options={RIDE_MODES.map((mode) => ({ value: mode, label: t(`modes.${mode}`) }))}
        value={draft.mode}
        onChange={(mode) => setField('mode', mode)}
      />
      <ListGroup>
        <SwitchRow
          icon="shield-checkmark-outline"
          label={t('verifiedOnly')}
          description={t('verifiedOnlyHint')}
          value={draft.verifiedRidersOnly}
          onChange={(isOn) => setField('verifiedRidersOnly', isOn)}
        />
        {route && route.distanceKm >= MIN_SEAT_REUSE_KM && (
          <SwitchRow
            icon="sync-outline"
            label={t('reuseSeats')}
            description={t('reuseSeatsHint')}
            value={draft.reuseSeats}
            onChange={(isOn) => setField('reuseSeats', isOn)}
          />
        )}
      </ListGroup>
    </>
  );
}
