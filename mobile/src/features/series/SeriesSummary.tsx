import type { Series } from '@ekraah/core/entities';
import type { Tone } from '@ekraah/core/tokens';
import { useTranslation } from 'react-i18next';
import { Banner, Card, Divider, Pill, Text, Timeline, TrailingRow } from '../../design-system';
import { formatDate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { formatSeriesSchedule, OfferTerms } from '../trips';

const STATUS_TONES: Record<Series['status'], Tone> = {
  active: 'success',
  paused: 'warning',
  ended: 'neutral',
};

export function SeriesSummary({ series }: { series: Series }) {
  const { t } = useTranslation('series');
  const navigation = useAppNavigation();

  return (
    <>
      {series.status === 'paused' && (
        <Banner
          tone="warning"
          message={t('paused.message')}
          action={{ label: t('paused.action'), onPress: () => navigation.navigate('Verification') }}
        />
      )}
      <Card>
        <TrailingRow
          trailing={
            <Pill tone={STATUS_TONES[series.status]} label={t(`statuses.${series.status}`)} />
          }
        >
          <Text variant="figure">{formatSeriesSchedule(series)}</Text>
          <Text variant="caption" color="muted">
            {t('dateRange', {
              start: formatDate(series.startDate),
              end: formatDate(series.endDate),
            })}
          </Text>
        </TrailingRow>
        <Timeline
          stops={[
            { kind: 'pickup', title: series.origin.label },
            ...series.via.map(({ label }) => ({ kind: 'stop' as const, title: label })),
            { kind: 'drop', title: series.destination.label },
          ]}
        />
        <Divider />
        <OfferTerms offer={series} />
      </Card>
    </>
  );
}
