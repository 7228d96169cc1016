import type { SeriesDate } from '@ekraah/core/api/series';
import { SERIES_WINDOW_MS } from '@ekraah/core/recurrence';
import { addMilliseconds } from '@ekraah/core/time';
import { useTranslation } from 'react-i18next';
import {
  confirmAction,
  EmptyState,
  ListGroup,
  ListRow,
  Note,
  Pill,
  SectionHeader,
  TextButton,
} from '../../design-system';
import { formatDate, formatDay, formatDayTime } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { showToast } from '../../services';
import { useSkipSeriesDate } from './queries';

export function SeriesDates({ seriesId, dates }: { seriesId: string; dates: SeriesDate[] }) {
  const { t } = useTranslation('series', { keyPrefix: 'dates' });
  if (dates.length === 0) {
    return (
      <EmptyState icon="calendar-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
    );
  }
  return (
    <>
      <SectionHeader title={t('title')} />
      <ListGroup>
        {dates.map((seriesDate) => (
          <DateRow key={seriesDate.date} seriesId={seriesId} seriesDate={seriesDate} />
        ))}
      </ListGroup>
      {dates.some(({ state }) => state === 'planned') && <Note message={t('note')} />}
    </>
  );
}

function DateRow({ seriesId, seriesDate }: { seriesId: string; seriesDate: SeriesDate }) {
  const { t } = useTranslation('series');
  const navigation = useAppNavigation();
  const skipMutation = useSkipSeriesDate();
  const { date, departAt, state, rideId } = seriesDate;
  const day = formatDay(departAt);
  const row = {
    title: formatDayTime(departAt),
    onPress: rideId === null ? undefined : () => navigation.navigate('ManageRide', { rideId }),
  };

  async function skipDate(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('skip.title'),
      message: t('skip.message', { departure: row.title }),
      confirmLabel: t('skip.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    skipMutation.mutate(
      { params: { id: seriesId }, body: { date } },
      { onSuccess: () => showToast(t('skip.done', { day }), { kind: 'info' }) },
    );
  }

  if (state === 'booked') {
    return <ListRow {...row} trailing={<Pill tone="success" label={t('dates.booked')} />} />;
  }
  if (state === 'skipped') {
    return (
      <ListRow
        {...row}
        titleColor="muted"
        trailing={<Pill tone="neutral" label={t('dates.skipped')} />}
      />
    );
  }
  const opensAt = addMilliseconds(new Date(departAt), -SERIES_WINDOW_MS);
  return (
    <ListRow
      {...row}
      subtitle={
        state === 'open' ? t('dates.open') : t('dates.planned', { date: formatDate(opensAt) })
      }
      action={
        <TextButton
          label={t('skip.action')}
          accessibilityLabel={t('skip.actionLabel', { day })}
          isDisabled={skipMutation.isPending}
          onPress={skipDate}
        />
      }
    />
  );
}
