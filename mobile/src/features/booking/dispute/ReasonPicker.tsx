import type { DisputeRequest } from '@ekraah/core/api/disputes';
import { DISPUTE_REASONS } from '@ekraah/core/api/review-cases';
import { useTranslation } from 'react-i18next';
import { Field, Icon, ListGroup, Row, Stack, Text, Touchable } from '../../../design-system';

interface ReasonPickerProps {
  value: DisputeRequest['reason'] | undefined;
  onChange: (reason: DisputeRequest['reason']) => void;
  error: string | undefined;
}

export function ReasonPicker({ value, onChange, error }: ReasonPickerProps) {
  const { t } = useTranslation('booking', { keyPrefix: 'dispute' });
  return (
    <Field label={t('reason')} error={error}>
      <Stack role="radiogroup" aria-label={t('reason')}>
        <ListGroup>
          {DISPUTE_REASONS.map((reason) => (
            <Touchable
              key={reason}
              role="radio"
              aria-checked={reason === value}
              onPress={() => onChange(reason)}
            >
              <Row gap="md" paddingY="md">
                <Icon
                  name={reason === value ? 'radio-button-on' : 'radio-button-off'}
                  size={22}
                  color={reason === value ? 'accent' : 'muted'}
                />
                <Text flex variant="strong">
                  {t(`reasons.${reason}`)}
                </Text>
              </Row>
            </Touchable>
          ))}
        </ListGroup>
      </Stack>
    </Field>
  );
}
