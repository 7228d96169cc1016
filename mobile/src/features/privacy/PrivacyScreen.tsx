import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Screen, SectionHeader } from '../../design-system';
import type { ScreenProps } from '../../navigation';
import { DownloadDataRow } from './DownloadDataRow';

const AUDIENCES = [
  { name: 'everyone', icon: 'eye-outline', tone: 'accent' },
  { name: 'car', icon: 'car-outline', tone: 'violet' },
  { name: 'nobody', icon: 'lock-closed-outline', tone: 'success' },
] as const;

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useTranslation(['privacy', 'ratings']);
  return (
    <Screen title={t('title')}>
      <ListGroup>
        <ListRow
          icon="hand-left-outline"
          title={t('ratings:blocked.title')}
          subtitle={t('blockedHint')}
          onPress={() => navigation.navigate('BlockedPeople')}
        />
        <DownloadDataRow />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('deletion.title')}
          subtitle={t('deletion.hint')}
          onPress={() => navigation.navigate('DeleteData')}
        />
      </ListGroup>
      <SectionHeader title={t('audiencesTitle')} />
      <ListGroup>
        {AUDIENCES.map(({ name, ...badge }) => (
          <ListRow
            key={name}
            {...badge}
            title={t(`audiences.${name}.title`)}
            subtitle={t(`audiences.${name}.detail`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
