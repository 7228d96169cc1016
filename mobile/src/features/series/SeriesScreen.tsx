import { useTranslation } from 'react-i18next';
import { QueryState, Screen, SkeletonList } from '../../design-system';
import { useRefetchOnFocus, type ScreenProps } from '../../navigation';
import { useSeriesDetail } from './queries';
import { SeriesActions } from './SeriesActions';
import { SeriesDates } from './SeriesDates';
import { SeriesSummary } from './SeriesSummary';

export function SeriesScreen({ route }: ScreenProps<'Series'>) {
  const { t } = useTranslation('series');
  const detailQuery = useSeriesDetail(route.params.seriesId);
  const detail = detailQuery.data;
  useRefetchOnFocus(detailQuery.refetch);

  return (
    <Screen
      title={t('title')}
      onRefresh={detailQuery.refetch}
      footer={detail && detail.series.status !== 'ended' && <SeriesActions {...detail} />}
    >
      <QueryState
        query={detailQuery}
        skeleton={
          <>
            <SkeletonList count={1} />
            <SkeletonList shape="row" count={5} />
          </>
        }
      >
        {({ series, dates }) => (
          <>
            <SeriesSummary series={series} />
            <SeriesDates seriesId={series.id} dates={dates} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
