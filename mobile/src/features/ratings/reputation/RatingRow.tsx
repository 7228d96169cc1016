import type { ReceivedRating } from '@ekraah/core/api/ratings';
import { Avatar, Row, Stack, Text, TrailingRow } from '../../../design-system';
import { formatDay, formatPersonName } from '../../../i18n';
import { Stars } from '../Stars';

export function RatingRow({ rating }: { rating: ReceivedRating }) {
  const author = rating.author ?? { name: '' };
  return (
    <Stack gap="sm" paddingY="md">
      <Row>
        <Avatar person={author} size={32} />
        <TrailingRow flex trailing={<Stars value={rating.stars} />}>
          <Text variant="strong" numberOfLines={1}>
            {formatPersonName(author)}
          </Text>
          <Text variant="small" color="muted">
            {formatDay(rating.at)}
          </Text>
        </TrailingRow>
      </Row>
      {rating.comment !== null && <Text>{rating.comment}</Text>}
    </Stack>
  );
}
