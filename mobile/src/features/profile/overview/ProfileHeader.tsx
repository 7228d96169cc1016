import { getFirstName } from '@ekraah/core/entities';
import { useTranslation } from 'react-i18next';
import { Avatar, IconButton, Pill, Rating, Row, Stack, Text } from '../../../design-system';
import { useAppNavigation } from '../../../navigation';
import { useCurrentUser } from '../../../services';

const AVATAR_SIZE = 72;

export function ProfileHeader() {
  const { t } = useTranslation(['profile', 'common']);
  const navigation = useAppNavigation();
  const user = useCurrentUser();

  return (
    <Row gap="md" paddingY="xs">
      <Avatar person={user} size={AVATAR_SIZE} />
      <Stack flex gap="xxs">
        <Text role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.15}>
          {getFirstName(user.name)}
        </Text>
        <Row wrap>
          {user.verification === 'approved' && (
            <Pill tone="success" icon="shield-checkmark" label={t('common:people.verified')} />
          )}
          <Rating
            person={user}
            detail={
              user.ratingCount > 0 ? t('ratingCount', { count: user.ratingCount }) : t('noRatings')
            }
          />
        </Row>
      </Stack>
      <IconButton
        icon="pencil"
        variant="raised"
        size={36}
        label={t('details.title')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Row>
  );
}
