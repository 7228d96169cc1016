import type { Booking } from '@ekraah/core/entities';
import { useTranslation } from 'react-i18next';
import { Button } from '../../design-system';
import { formatRupees } from '../../i18n';
import { openCheckout } from './open-checkout';

/** Reopens the gateway's page. It is busy while the order is pending without one. */
export function CheckoutButton({ booking: { checkoutUrl, amountInr } }: { booking: Booking }) {
  const { t } = useTranslation('booking');
  return (
    <Button
      flex
      label={t('payment.pay', { amount: formatRupees(amountInr) })}
      isBusy={checkoutUrl === undefined}
      onPress={() => checkoutUrl !== undefined && openCheckout(checkoutUrl)}
    />
  );
}
