import { bookingEndpoints } from '@ekraah/core/api/bookings';
import type { SeatRequest } from '@ekraah/core/api/trips';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Chip,
  FormField,
  FormTextField,
  Row,
  Sheet,
  Text,
  useSchemaForm,
} from '../../../design-system';
import { formatPersonName, formatRupees } from '../../../i18n';
import { showToast } from '../../../services';
import { useDeclineRequest } from '../queries';

const SUGGESTED_REASONS = ['carFull', 'pickupUnsuitable', 'plansUncertain'] as const;

interface DeclineSheetProps {
  request: SeatRequest;
  isOpen: boolean;
  onClose: () => void;
}

export function DeclineSheet({ request: { booking, rider }, isOpen, onClose }: DeclineSheetProps) {
  const { t } = useTranslation('trips', { keyPrefix: 'decline' });
  const { control, handleSubmit } = useSchemaForm(bookingEndpoints.declineRequest.body, {
    reason: '',
  });
  const declineMutation = useDeclineRequest();
  const name = formatPersonName(rider);
  const suggestions = SUGGESTED_REASONS.map((reason) => t(`reasons.${reason}`));

  const declineRequest = handleSubmit(async (body) => {
    await declineMutation.mutateAsync({ params: { id: booking.id }, body });
    onClose();
    showToast(t('done', { name }), { kind: 'info' });
  });

  return (
    <Sheet
      isOpen={isOpen}
      title={t('title', { name })}
      onClose={onClose}
      footer={<Button variant="destructive" label={t('confirm')} onPress={declineRequest} />}
    >
      <Text color="muted">{t('message', { name, amount: formatRupees(booking.amountInr) })}</Text>
      <FormTextField
        control={control}
        name="reason"
        label={t('reason')}
        placeholder={t('reasonPlaceholder', { name })}
      />
      <FormField
        control={control}
        name="reason"
        render={({ value, onChange }) => (
          <Row wrap role="radiogroup" aria-label={t('suggestions')} gap="md" paddingY="sm">
            {suggestions.map((text) => (
              <Chip
                key={text}
                label={text}
                isSelected={value === text}
                onPress={() => onChange(text)}
              />
            ))}
          </Row>
        )}
      />
    </Sheet>
  );
}
