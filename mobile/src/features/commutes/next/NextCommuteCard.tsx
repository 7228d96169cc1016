import type { NextCommute } from '@ekraah/core/api/commutes';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Divider,
  IconBadge,
  ListRow,
  Row,
  SectionLabel,
  Stack,
  Text,
  TextButton,
} from '../../../design-system';
import { formatDuration, formatRoute, formatTime } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { useNow } from '../../../services';
import { formatCommuteTitle } from './commute-title';
import { MatchRow } from './MatchRow';

/** An occurrence that is not booked yet, with the best rides for it. */
export function NextCommuteCard({ next: { commute, at, matches } }: { next: NextCommute }) {
  const { t } = useTranslation(['commutes', 'common']);
  const navigation = useAppNavigation();
  const now = useNow();
  const { from, to, toleranceMin } = commute;
  const title = formatCommuteTitle(at, now);
  const openMatches = matches.filter(({ quote }) => new Date(quote.pickupAt) > now);

  return (
    <Card variant="highlighted" gap="sm" accessibilityLabel={title}>
      <Stack gap="xxs">
        <Row justify="space-between">
          <SectionLabel color="accent" title={title} />
          <TextButton
            label={t('common:actions.edit')}
            accessibilityLabel={t('form.editTitle')}
            onPress={() => navigation.navigate('EditCommute', { commute })}
          />
        </Row>
        <Row wrap>
          <Text variant="title">{formatTime(at)}</Text>
          <Text color="muted">{`± ${formatDuration(toleranceMin)}`}</Text>
        </Row>
        <Text color="muted">{formatRoute(from, to)}</Text>
      </Stack>
      <Stack gap="none" paddingY="xs">
        <Divider />
        {openMatches.map((match) => (
          <MatchRow
            key={match.ride.id}
            match={match}
            onPress={() => navigation.navigate('RideDetail', { rideId: match.ride.id, from, to })}
          />
        ))}
        {openMatches.length === 0 && (
          <ListRow
            leading={<IconBadge icon="notifications-outline" />}
            title={t('next.noRide')}
            subtitle={t('next.noRideHint')}
          />
        )}
        <Divider />
      </Stack>
      <TextButton
        label={t(openMatches.length > 0 ? 'next.allRides' : 'next.otherOptions')}
        onPress={() => navigation.navigate('FindRide', { from, to, at, toleranceMin })}
      />
    </Card>
  );
}
