import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon, Row, Stack, Text } from '../../../design-system';
import { useCurrentUser } from '../../../services';
import { formatKilograms, formatLitres } from './format-eco';

/** The user's total CO₂ and fuel saved. */
export function EcoCard({ onPress, children }: PropsWithChildren<{ onPress?: () => void }>) {
  const { t } = useTranslation('profile', { keyPrefix: 'eco' });
  const { co2SavedKg, fuelSavedLitres } = useCurrentUser();

  return (
    <Card variant="eco" gap="sm" onPress={onPress}>
      <Row>
        <Icon name="leaf" size={15} color="success" />
        <Text flex variant="label" color="success">
          {t('label')}
        </Text>
        {onPress && <Icon name="chevron-forward" size={17} color="success" />}
      </Row>
      <Row wrap align="flex-start" gap="md">
        <EcoFigure value={formatKilograms(co2SavedKg)} caption={t('co2Saved')} />
        <EcoFigure value={formatLitres(fuelSavedLitres)} caption={t('fuelSaved')} />
      </Row>
      {children}
    </Card>
  );
}

function EcoFigure({ value, caption }: { value: string; caption: string }) {
  return (
    <Stack gap="none" style={styles.figure}>
      <Text variant="title">{value}</Text>
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // A figure that does not fit moves to the next line together with its unit.
  figure: { flexGrow: 1, flexShrink: 1 },
});
