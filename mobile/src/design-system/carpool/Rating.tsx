import type { PublicProfile } from '@ekraah/core/entities';
import { useTranslation } from 'react-i18next';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

interface RatingProps {
  person: Pick<PublicProfile, 'ratingAvg' | 'ratingCount'>;
  /** Follows the rating, after a dot. */
  detail?: string;
}

/** A star and the average rating, or "New" for someone unrated. */
export function Rating({ person, detail }: RatingProps) {
  const { t } = useTranslation();
  const isRated = person.ratingCount > 0;
  const rating = isRated ? ` ${person.ratingAvg.toFixed(1)}` : t('people.new');

  return (
    <Text variant="caption" color="muted">
      {isRated && <Icon name="star" size={12} color="star" label={t('people.rating')} />}
      {detail ? `${rating} · ${detail}` : rating}
    </Text>
  );
}
