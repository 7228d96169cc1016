import type { TripShare } from '@ekraah/core/api/trip-sharing';
import { formatPhone } from '@ekraah/core/phone';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, ListGroup, ListRow, Note, Pill, Sheet } from '../../../design-system';
import { getDevice, showErrorToast, showToast, useCurrentUser } from '../../../services';
import { useStartShare, useStopShare } from '../queries';
import { useContactName } from '../use-contact-name';

const SMS_TONES = { sending: 'warning', sent: 'success', failed: 'danger' } as const;

interface ShareTripSheetProps {
  rideId: string;
  share: TripShare | null;
  isOpen: boolean;
  onClose: () => void;
}

export function ShareTripSheet({ rideId, share, isOpen, onClose }: ShareTripSheetProps) {
  const { t } = useTranslation('safety', { keyPrefix: 'share' });
  const { emergencyPhone } = useCurrentUser();
  const startShare = useStartShare();
  const stopShare = useStopShare();
  const sms = share?.contactSms;
  const name = useContactName(sms);
  const request = { params: { id: rideId } };

  function stopSharing(): void {
    stopShare.mutate(request, {
      onSuccess() {
        onClose();
        showToast(t('stopped'));
      },
    });
  }

  const footer = share ? (
    <>
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('forward')}
        onPress={() =>
          getDevice()
            .shareText(t('forwardText', { url: share.url }))
            .catch(showErrorToast)
        }
      />
      <Button
        variant="danger"
        label={t('stop')}
        isBusy={stopShare.isPending}
        onPress={stopSharing}
      />
    </>
  ) : (
    <Button
      label={t('start')}
      isBusy={startShare.isPending}
      onPress={() => startShare.mutate(request)}
    />
  );

  return (
    <Sheet isOpen={isOpen} title={t(share ? 'shared' : 'title')} footer={footer} onClose={onClose}>
      <ListGroup>
        <ListRow
          leading={<Avatar person={{ name }} />}
          title={name}
          subtitle={formatPhone(sms?.phone ?? emergencyPhone ?? '')}
          trailing={sms && <Pill tone={SMS_TONES[sms.status]} label={t(`sms.${sms.status}`)} />}
        />
      </ListGroup>
      <Note icon="navigate-outline" message={t('contents')} />
      <Note icon="time-outline" message={t('expiry')} />
    </Sheet>
  );
}
