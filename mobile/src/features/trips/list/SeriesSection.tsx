import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Pill, SectionLabel, TextButton } from '../../../design-system';
import { formatRoute } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { useSeriesList } from '../queries';
import { formatSeriesSchedule } from '../trip-text';

export function SeriesSection() {
  const { t } = useTranslation('trips');
  const navigation = useAppNavigation();
  const { data: seriesList = [], hasNextPage, fetchNextPage } = useSeriesList();
  if (seriesList.length === 0) return null;

  return (
    <>
      <SectionLabel title={t('list.series')} />
      <ListGroup>
        {seriesList.map((series) => (
          <ListRow
            key={series.id}
            icon="repeat"
            title={formatSeriesSchedule(series)}
            subtitle={formatRoute(series.origin, series.destination)}
            trailing={
              series.status === 'paused' ? (
                <Pill tone="warning" label={t('list.paused')} />
              ) : undefined
            }
            onPress={() => navigation.navigate('Series', { seriesId: series.id })}
          />
        ))}
      </ListGroup>
      {hasNextPage && <TextButton label={t('list.showMore')} onPress={fetchNextPage} />}
    </>
  );
}
