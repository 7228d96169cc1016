import type { PublicProfile } from '@ekraah/core/entities';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatPersonName } from '../../i18n';
import { TrailingRow } from '../layout/TrailingRow';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Avatar } from './Avatar';
import { Rating } from './Rating';

const AVATAR_SIZES = { small: 32, medium: 40, large: 48 };

interface PersonRowProps {
  person: Omit<PublicProfile, 'id' | 'tripCount'>;
  /** A `small` row is one line, with the rating beside the name. */
  size?: keyof typeof AVATAR_SIZES;
  /** Follows the rating, such as the car or the seat. */
  detail?: string;
  isRatingHidden?: boolean;
  trailing?: ReactNode;
}

export function PersonRow({
  person,
  size = 'medium',
  detail,
  isRatingHidden,
  trailing,
}: PersonRowProps) {
  const { t } = useTranslation();

  const name = (
    <Row gap="xs" style={styles.name}>
      <Text variant="strong" numberOfLines={1}>
        {formatPersonName(person)}
      </Text>
      {person.idVerified && (
        <Icon name="shield-checkmark" size={14} color="success" label={t('people.verified')} />
      )}
    </Row>
  );
  const detailLine = detail ? (
    <Text variant="caption" color="muted">
      {detail}
    </Text>
  ) : null;
  const caption = isRatingHidden ? detailLine : <Rating person={person} detail={detail} />;

  return (
    <Row style={styles.row}>
      <Avatar person={person} size={AVATAR_SIZES[size]} />
      <TrailingRow flex trailing={trailing}>
        {size === 'small' ? (
          <Row wrap style={{ rowGap: 0 }}>
            {name}
            {caption}
          </Row>
        ) : (
          <>
            {name}
            {caption}
          </>
        )}
      </TrailingRow>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 10 }, name: { flexShrink: 1 } });
