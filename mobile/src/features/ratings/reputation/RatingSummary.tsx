import type { Reputation } from '@ekraah/core/api/ratings';
import { SPACE } from '@ekraah/core/tokens';
import { useTranslation } from 'react-i18next';
import { Card, Columns, ProgressBar, Row, Stack, Text } from '../../../design-system';
import { Stars } from '../Stars';

/** The average beside a bar for each number of stars. */
export function RatingSummary({ reputation: { person, starCounts } }: { reputation: Reputation }) {
  const { t } = useTranslation(['ratings', 'common']);
  const bars = starCounts.map((count, index) => ({ stars: index + 1, count })).reverse();

  return (
    <Card>
      <Columns gap="xl">
        <Stack gap="xs" align="center">
          <Text variant="hero">{person.ratingAvg.toFixed(1)}</Text>
          <Stars value={person.ratingAvg} />
          <Text variant="caption" color="muted">
            {t('received.count', { count: person.ratingCount })}
          </Text>
        </Stack>
        <Stack flex gap="xxs">
          {bars.map(({ stars, count }) => (
            <Row key={stars}>
              <Text aria-hidden variant="smallStrong" style={{ minWidth: SPACE.md }}>
                {stars}
              </Text>
              <Stack flex>
                <ProgressBar
                  color="star"
                  label={t('common:people.stars', { count: stars })}
                  fraction={count / person.ratingCount}
                />
              </Stack>
              <Text variant="small" color="muted" align="right" style={{ minWidth: SPACE.xxl }}>
                {count}
              </Text>
            </Row>
          ))}
        </Stack>
      </Columns>
    </Card>
  );
}
