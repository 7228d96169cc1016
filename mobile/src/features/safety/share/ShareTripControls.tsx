import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow } from '../../../design-system';
import { useTripShare } from '../queries';
import { useContactName } from '../use-contact-name';
import { ShareTripSheet } from './ShareTripSheet';

/** Takes the free space of a row. */
export function ShareTripButton({ rideId }: { rideId: string }) {
  const { icon, label, openSheet, sheet } = useShareControl(rideId);
  return (
    <>
      <Button flex variant="secondary" icon={icon} label={label} onPress={openSheet} />
      {sheet}
    </>
  );
}

export function ShareTripRow({ rideId }: { rideId: string }) {
  const { t } = useTranslation('safety', { keyPrefix: 'share' });
  const { share, icon, label, openSheet, sheet } = useShareControl(rideId);
  const name = useContactName(share?.contactSms);
  return (
    <>
      <ListRow
        icon={icon}
        tone={share ? 'success' : 'accent'}
        title={label}
        subtitle={t(share ? 'sharedHint' : 'hint', { name })}
        onPress={openSheet}
      />
      {sheet}
    </>
  );
}

function useShareControl(rideId: string) {
  const { t } = useTranslation('safety', { keyPrefix: 'share' });
  const share = useTripShare(rideId);
  const [isOpen, setIsOpen] = useState(false);
  return {
    share,
    icon: share ? 'checkmark-circle' : 'share-social-outline',
    label: t(share ? 'shared' : 'title'),
    openSheet: () => setIsOpen(true),
    sheet: (
      <ShareTripSheet
        rideId={rideId}
        share={share}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    ),
  } as const;
}
