import type { SearchResult } from '@ekraah/core/api/search';
import { MAX_POINTS, type ScorePoints } from '@ekraah/core/matching';
import { useTranslation } from 'react-i18next';
import {
  Card,
  IconBadge,
  ProgressBar,
  Row,
  Sheet,
  Stack,
  Text,
  type IconName,
} from '../../../design-system';
import { formatNumber } from '../../../i18n';
import { useCurrentUser } from '../../../services';
import type { RideSearch } from '../search-criteria';
import { explainScore } from './explain-score';

const SCORE_PARTS: { part: keyof ScorePoints; icon: IconName }[] = [
  { part: 'overlap', icon: 'git-merge-outline' },
  { part: 'time', icon: 'time-outline' },
  { part: 'preferences', icon: 'options-outline' },
  { part: 'rating', icon: 'star-outline' },
];

interface ScoreSheetProps {
  result: SearchResult;
  search: RideSearch;
  onClose: () => void;
}

export function ScoreSheet({ result, search, onClose }: ScoreSheetProps) {
  const { t } = useTranslation('findRide', { keyPrefix: 'score' });
  const explanations = explainScore(result, search, useCurrentUser().preferences);

  return (
    <Sheet isOpen title={t('title', { percent: Math.round(result.score) })} onClose={onClose}>
      <Card gap="xl">
        {SCORE_PARTS.map(({ part, icon }) => (
          <Row key={part} gap="md" align="flex-start">
            <IconBadge icon={icon} size={32} shape="square" />
            <Stack flex gap="xs">
              <Row wrap justify="space-between" style={{ rowGap: 0 }}>
                <Text variant="strong">{t(`parts.${part}`)}</Text>
                <Text variant="captionStrong" color="muted">
                  {t('points', {
                    points: formatNumber(result.points[part]),
                    max: MAX_POINTS[part],
                  })}
                </Text>
              </Row>
              <ProgressBar
                label={t(`parts.${part}`)}
                fraction={result.points[part] / MAX_POINTS[part]}
              />
              <Text variant="caption" color="muted">
                {explanations[part]}
              </Text>
            </Stack>
          </Row>
        ))}
      </Card>
    </Sheet>
  );
}
