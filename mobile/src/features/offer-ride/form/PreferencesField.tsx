import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Field,
  Icon,
  PreferenceChips,
  PreferencesEditor,
  Row,
  Sheet,
  Stack,
} from '../../../design-system';
import type { OfferForm } from './use-offer-form';

export function PreferencesField({ form: { draft, errors, setField } }: { form: OfferForm }) {
  const { t } = useTranslation(['offerRide', 'common']);
  const [isEditing, setIsEditing] = useState(false);
  const closeEditor = () => setIsEditing(false);

  return (
    <Field label={t('preferences.label')} error={errors.preferences}>
      <Card accessibilityLabel={t('preferences.edit')} onPress={() => setIsEditing(true)}>
        <Row>
          <Stack flex>
            <PreferenceChips preferences={draft.preferences} />
          </Stack>
          <Icon name="chevron-forward" size={17} color="muted" />
        </Row>
      </Card>
      <Sheet
        isOpen={isEditing}
        title={t('preferences.label')}
        onClose={closeEditor}
        footer={<Button label={t('common:actions.done')} onPress={closeEditor} />}
      >
        <PreferencesEditor
          value={draft.preferences}
          onChange={(preferences) => setField('preferences', preferences)}
        />
      </Sheet>
    </Field>
  );
}
