import { disputeRequestSchema, MAX_DESCRIPTION_LENGTH } from '@ekraah/core/api/disputes';
import { useTranslation } from 'react-i18next';
import {
  Button,
  confirmDiscard,
  FormField,
  FormTextField,
  Note,
  Sheet,
  useSchemaForm,
} from '../../../design-system';
import { formatRupees } from '../../../i18n';
import { showToast } from '../../../services';
import { useOpenDispute } from '../queries';
import { ReasonPicker } from './ReasonPicker';

interface DisputeSheetProps {
  bookingId: string;
  amountInr: number;
  onClose: () => void;
}

export function DisputeSheet({ bookingId, amountInr, onClose }: DisputeSheetProps) {
  const { t } = useTranslation('booking', { keyPrefix: 'dispute' });
  const { control, getValues, handleSubmit } = useSchemaForm(disputeRequestSchema, {
    description: '',
  });
  const disputeMutation = useOpenDispute();

  const sendReport = handleSubmit(async (body) => {
    await disputeMutation.mutateAsync({ params: { id: bookingId }, body });
    onClose();
    showToast(t('sent'));
  });

  async function requestClose(): Promise<void> {
    if (!getValues('description') || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isOpen
      title={t('title')}
      onClose={() => void requestClose()}
      footer={<Button label={t('send')} onPress={sendReport} />}
    >
      <FormField
        control={control}
        name="reason"
        errorMessages={{ required: t('reasonRequired') }}
        render={(binding) => <ReasonPicker {...binding} />}
      />
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t('description')}
        placeholder={t('descriptionPlaceholder')}
        maxLength={MAX_DESCRIPTION_LENGTH}
        errorMessages={{ required: t('descriptionRequired') }}
      />
      <Note message={t('note', { amount: formatRupees(amountInr) })} />
    </Sheet>
  );
}
