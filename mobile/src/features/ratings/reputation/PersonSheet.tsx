import type { Reputation } from '@ekraah/core/api/ratings';
import type { PublicProfile } from '@ekraah/core/entities';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  ListGroup,
  ListRow,
  Pill,
  QueryState,
  Row,
  SectionHeader,
  Sheet,
  SkeletonList,
  Stack,
  Text,
} from '../../../design-system';
import { useCurrentUser } from '../../../services';
import { useBlockAction } from '../blocks/use-block-action';
import { useReputation } from '../queries';
import { RatingRow } from './RatingRow';
import { RatingSummary } from './RatingSummary';

export function PersonSheet({ person, onClose }: { person: PublicProfile; onClose: () => void }) {
  const { t } = useTranslation(['ratings', 'common']);
  const isOwnProfile = useCurrentUser().id === person.id;
  const reputationQuery = useReputation(person.id);
  const reputation = reputationQuery.data;
  const facts = [
    person.tripCount > 0 && t('person.tripCount', { count: person.tripCount }),
    reputation && t('person.joined', { year: reputation.joinedYear }),
  ].filter(Boolean);

  return (
    <Sheet isOpen title={t('person.title')} onClose={onClose}>
      <Row gap="lg">
        <Avatar person={person} size={72} />
        <Stack flex gap="xs">
          <Text variant="figure" numberOfLines={2}>
            {person.name}
          </Text>
          <Row wrap>
            {person.idVerified && (
              <Pill tone="success" icon="shield-checkmark" label={t('common:people.verified')} />
            )}
            {reputation?.isBlocked && <Pill tone="danger" label={t('person.blocked')} />}
            <Text variant="caption" color="muted">
              {facts.join(' · ')}
            </Text>
          </Row>
        </Stack>
      </Row>
      <QueryState query={reputationQuery} skeleton={<SkeletonList count={2} />}>
        {(loadedReputation) => <RatingDetails reputation={loadedReputation} />}
      </QueryState>
      {reputation && !isOwnProfile && <BlockButton reputation={reputation} />}
    </Sheet>
  );
}

function RatingDetails({ reputation }: { reputation: Reputation }) {
  const { t } = useTranslation('ratings');
  const { person, recentComments } = reputation;
  if (person.ratingCount === 0) {
    return (
      <ListGroup>
        <ListRow
          icon="star-outline"
          tone="warning"
          title={t('received.emptyTitle')}
          subtitle={t('person.unrated', { name: person.name })}
        />
      </ListGroup>
    );
  }
  return (
    <>
      <RatingSummary reputation={reputation} />
      {recentComments.length > 0 && (
        <>
          <SectionHeader title={t('person.comments')} />
          <ListGroup>
            {recentComments.map((rating) => (
              <RatingRow key={rating.id} rating={rating} />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}

function BlockButton({ reputation: { person, isBlocked } }: { reputation: Reputation }) {
  const { accessibilityLabel, onPress } = useBlockAction(person, isBlocked);
  return (
    <Button
      variant={isBlocked ? 'secondary' : 'danger'}
      label={accessibilityLabel}
      onPress={onPress}
    />
  );
}
