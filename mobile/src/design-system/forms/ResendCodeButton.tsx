import { addMilliseconds, SECOND_MS } from '@ekraah/core/time';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCountdown } from '../../i18n';
import { showToast } from '../../services';
import { TextButton } from '../controls/TextButton';
import { usePendingPress } from '../controls/use-pending-press';

const RESEND_DELAY_MS = 30 * SECOND_MS;

/** Counts down from when it mounts, and again after each resend. */
export function ResendCodeButton({ onResend }: { onResend: () => Promise<unknown> }) {
  const { t } = useTranslation('common', { keyPrefix: 'otp' });
  // The wait only gives an SMS time to arrive, so it runs on the device's clock.
  const [now, setNow] = useState(() => new Date());
  const [sentAt, setSentAt] = useState(now);
  const resendAt = addMilliseconds(sentAt, RESEND_DELAY_MS);
  const isWaiting = now < resendAt;

  useEffect(() => {
    if (!isWaiting) return;
    const interval = setInterval(() => setNow(new Date()), SECOND_MS);
    return () => clearInterval(interval);
  }, [isWaiting]);

  const { isPending, handlePress } = usePendingPress(async () => {
    await onResend();
    const resentAt = new Date();
    setNow(resentAt);
    setSentAt(resentAt);
    showToast(t('resent'));
  });

  return (
    <TextButton
      label={isWaiting ? t('resendIn', { countdown: formatCountdown(resendAt, now) }) : t('resend')}
      isDisabled={isWaiting || isPending}
      onPress={handlePress}
    />
  );
}
