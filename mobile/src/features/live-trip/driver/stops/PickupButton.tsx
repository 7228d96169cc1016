import type { RosterEntry } from '@ekraah/core/api/trips';
import { BOARDING_CODE_LENGTH } from '@ekraah/core/bookings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CodeInput, confirmAction, Sheet, Text } from '../../../../design-system';
import { getDevice, translateRequestError } from '../../../../services';
import { usePickUpRider } from '../../queries';

/** Asks for the rider's boarding code. */
export function PickupButton({ entry: { booking, rider } }: { entry: RosterEntry }) {
  const { t } = useTranslation('liveTrip', { keyPrefix: 'pickup' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [code, setCode] = useState('');
  const pickUpRider = usePickUpRider(() => {
    getDevice().playHaptic('error');
    setCode('');
  });
  const { name } = rider;

  function submitPickup(body: { code?: string }): void {
    pickUpRider.mutate(
      { params: { id: booking.id }, body },
      {
        onSuccess() {
          getDevice().playHaptic('success');
          setIsSheetOpen(false);
        },
      },
    );
  }

  async function confirmWithoutCode(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('skipTitle'),
      message: t('skipMessage', { name }),
      confirmLabel: t('skipConfirm'),
    });
    if (isConfirmed) submitPickup({});
  }

  return (
    <>
      <Button
        size="small"
        label={t('action')}
        accessibilityLabel={t('actionLabel', { name })}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('title', { name })}
        onClose={() => setIsSheetOpen(false)}
        footer={
          <Button
            variant="secondary"
            label={t('skip')}
            isBusy={pickUpRider.isPending}
            onPress={() => void confirmWithoutCode()}
          />
        }
      >
        <Text color="muted">{t('hint', { name })}</Text>
        <CodeInput
          autoFocus
          label={t('code')}
          length={BOARDING_CODE_LENGTH}
          value={code}
          error={code === '' ? translateRequestError(pickUpRider.error, 'code') : undefined}
          onChange={setCode}
          onComplete={(completeCode) => submitPickup({ code: completeCode })}
        />
      </Sheet>
    </>
  );
}
