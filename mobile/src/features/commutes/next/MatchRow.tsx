import type { SearchResult } from '@ekraah/core/api/search';
import { SPACE } from '@ekraah/core/tokens';
import { useTranslation } from 'react-i18next';
import {
  Icon,
  PersonRow,
  Row,
  Stack,
  Text,
  Touchable,
  useIsSingleColumn,
} from '../../../design-system';
import { formatRupees, formatTime } from '../../../i18n';

export function MatchRow({ match, onPress }: { match: SearchResult; onPress: () => void }) {
  const { t } = useTranslation('commutes');
  const isSingleColumn = useIsSingleColumn();
  const { driver, quote, score } = match;

  return (
    <Touchable onPress={onPress} style={{ paddingVertical: SPACE.sm }}>
      <PersonRow
        person={driver}
        detail={t('next.score', { score: Math.round(score) })}
        trailing={
          <Row gap="xs">
            <Stack gap="none" align={isSingleColumn ? 'flex-start' : 'flex-end'}>
              <Text variant="button">{formatTime(quote.pickupAt)}</Text>
              <Text variant="captionStrong" color="muted">
                {formatRupees(quote.farePerSeatInr)}
              </Text>
            </Stack>
            <Icon name="chevron-forward" size={17} color="muted" />
          </Row>
        }
      />
    </Touchable>
  );
}
