import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, Screen, Stack, StatusHeader } from '../../../design-system';
import { useAppNavigation } from '../../../navigation';

interface PaymentRetryProps {
  outcome: ComponentProps<typeof StatusHeader>;
  onRetry?: () => Promise<void>;
}

/** A failed or expired payment attempt. */
export function PaymentRetry({ outcome, onRetry }: PaymentRetryProps) {
  const { t } = useTranslation('booking', { keyPrefix: 'payment' });
  const navigation = useAppNavigation();

  const footer = (
    <ActionBar>
      <Button
        flex
        variant="secondary"
        label={t('backToRide')}
        onPress={() => navigation.goBack()}
      />
      {onRetry && <Button flex label={t('tryAgain')} onPress={onRetry} />}
    </ActionBar>
  );

  return (
    <Screen title={t('title')} footer={footer}>
      <Stack flex justify="center" paddingX="lg">
        <StatusHeader {...outcome} />
      </Stack>
    </Screen>
  );
}
