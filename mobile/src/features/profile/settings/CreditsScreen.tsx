import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Icon, ListGroup, ListRow, Screen, SectionLabel } from '../../../design-system';
import { showErrorToast } from '../../../services';

const DATA_SOURCES = [
  { name: 'places', icon: 'location-outline', url: 'https://www.geonames.org' },
  { name: 'streets', icon: 'map-outline', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'air', icon: 'leaf-outline', url: 'https://cpcb.nic.in' },
] as const;

const APP_CONTENT = [
  { name: 'corridors', icon: 'git-merge-outline' },
  { name: 'hindi', icon: 'language-outline' },
  { name: 'fonts', icon: 'text-outline' },
] as const;

export function CreditsScreen() {
  const { t } = useTranslation('profile', { keyPrefix: 'credits' });
  return (
    <Screen title={t('title')}>
      <SectionLabel title={t('openData')} />
      <ListGroup>
        {DATA_SOURCES.map(({ name, icon, url }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`${name}.title`)}
            subtitle={t(`${name}.source`)}
            trailing={<Icon name="open-outline" size={17} color="muted" />}
            onPress={() => Linking.openURL(url).catch(showErrorToast)}
          />
        ))}
      </ListGroup>
      <SectionLabel title={t('inApp')} />
      <ListGroup>
        {APP_CONTENT.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`${name}.title`)}
            subtitle={t(`${name}.source`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
