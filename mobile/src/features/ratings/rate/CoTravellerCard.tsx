import { MAX_COMMENT_LENGTH, type CoTraveller } from '@ekraah/core/api/ratings';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FormField,
  FormTextField,
  PersonRow,
  Stack,
  StarInput,
  Text,
  TextButton,
} from '../../../design-system';
import { useBlockAction } from '../blocks/use-block-action';
import { Stars } from '../Stars';
import type { RatingFormValues } from './rating-form';

/** By number of stars. */
const VERDICTS = ['none', 'bad', 'poor', 'fair', 'good', 'excellent'] as const;

interface DraftProps {
  control: Control<RatingFormValues>;
  /** The index of this person's draft in the form. */
  index: number;
}

export function CoTravellerCard({
  person,
  isDriver,
  isBlocked,
  rating,
  ...draft
}: CoTraveller & DraftProps) {
  const { t } = useTranslation('ratings', { keyPrefix: 'sheet' });
  const blockAction = useBlockAction(person, isBlocked);

  return (
    <Card gap="sm">
      <PersonRow
        isRatingHidden
        person={person}
        detail={t(isDriver ? 'driver' : 'rider')}
        trailing={<TextButton color={isBlocked ? 'accent' : 'muted'} {...blockAction} />}
      />
      {rating ? (
        <Stack gap="sm" align="center" paddingY="xs">
          <Stars value={rating.stars} size={28} />
          <Text color="muted" align="center">
            {rating.comment ?? t('rated')}
          </Text>
        </Stack>
      ) : (
        <RatingFields name={person.name} {...draft} />
      )}
    </Card>
  );
}

function RatingFields({ name, control, index }: DraftProps & { name: string }) {
  const { t } = useTranslation('ratings', { keyPrefix: 'sheet' });
  return (
    <Stack>
      <FormField
        control={control}
        name={`ratings.${index}.stars`}
        errorMessages={{ required: t('starsRequired') }}
        render={({ value = 0, onChange, error }) => (
          <Stack gap="xxs">
            <StarInput label={t('starsFor', { name })} value={value} onChange={onChange} />
            <Text
              aria-live="polite"
              variant="captionStrong"
              color={error ? 'danger' : 'muted'}
              align="center"
            >
              {error ?? t(`verdicts.${VERDICTS[value] ?? 'none'}`)}
            </Text>
          </Stack>
        )}
      />
      <FormTextField
        multiline
        isLabelHidden
        control={control}
        name={`ratings.${index}.comment`}
        label={t('commentFor', { name })}
        placeholder={t('commentPlaceholder')}
        maxLength={MAX_COMMENT_LENGTH}
      />
    </Stack>
  );
}
