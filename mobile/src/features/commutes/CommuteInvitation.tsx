import { useTranslation } from 'react-i18next';
import { Card, Icon, Row, Stack, Text } from '../../design-system';
import { useAppNavigation } from '../../navigation';
import { CommuteArt } from './CommuteArt';

export function CommuteInvitation() {
  const { t } = useTranslation('commutes', { keyPrefix: 'invitation' });
  const navigation = useAppNavigation();

  return (
    <Card
      gap="none"
      padding="none"
      style={{ overflow: 'hidden' }}
      accessibilityLabel={t('action')}
      onPress={() => navigation.navigate('AddCommute')}
    >
      <CommuteArt />
      <Stack gap="sm" padding="lg">
        <Stack gap="xxs">
          <Text variant="figure">{t('title')}</Text>
          <Text color="muted">{t('message')}</Text>
        </Stack>
        <Row gap="xs">
          <Text variant="strong" color="accent">
            {t('action')}
          </Text>
          <Icon name="arrow-forward" size={17} color="accent" />
        </Row>
      </Stack>
    </Card>
  );
}
