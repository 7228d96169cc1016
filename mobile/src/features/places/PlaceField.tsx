import type { LatLng, NamedPoint } from '@ekraah/core/geometry';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, FieldBox, Text, Touchable, type FieldProps } from '../../design-system';
import { PlacePicker } from './PlacePicker';

interface PlaceFieldProps extends FieldProps {
  value: NamedPoint | undefined;
  near?: LatLng;
  onChange: (point: NamedPoint) => void;
}

/** A form field that opens the place picker. */
export function PlaceField({ value, near = value, onChange, ...field }: PlaceFieldProps) {
  const { t } = useTranslation('places');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = value?.label ?? t('choose');

  return (
    <Field {...field}>
      <Touchable aria-label={`${field.label}, ${text}`} onPress={() => setIsPickerOpen(true)}>
        <FieldBox icon="location-outline" hasError={Boolean(field.error)}>
          <Text flex variant="lead" color={value ? 'text' : 'muted'} numberOfLines={1}>
            {text}
          </Text>
        </FieldBox>
      </Touchable>
      <PlacePicker
        isOpen={isPickerOpen}
        title={field.label}
        near={near}
        onSelect={({ point }) => onChange(point)}
        onClose={() => setIsPickerOpen(false)}
      />
    </Field>
  );
}
