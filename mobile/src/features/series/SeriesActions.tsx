import type { SeriesDate } from '@ekraah/core/api/series';
import type { Series } from '@ekraah/core/entities';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, confirmAction } from '../../design-system';
import { useAppNavigation } from '../../navigation';
import { showToast } from '../../services';
import { useEndSeries } from './queries';

export function SeriesActions({ series, dates }: { series: Series; dates: SeriesDate[] }) {
  const { t } = useTranslation('series');
  const navigation = useAppNavigation();
  const endMutation = useEndSeries();
  const bookedCount = dates.filter(({ state }) => state === 'booked').length;

  async function endSeries(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('end.title'),
      message:
        bookedCount > 0 ? t('end.messageWithBookings', { count: bookedCount }) : t('end.message'),
      confirmLabel: t('end.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await endMutation.mutateAsync({ params: { id: series.id } });
    showToast(t('end.done'), { kind: 'info' });
  }

  return (
    <ActionBar>
      <Button flex variant="danger" label={t('end.action')} onPress={endSeries} />
      <Button
        flex
        label={t('edit')}
        onPress={() => navigation.navigate('EditSeries', { seriesId: series.id })}
      />
    </ActionBar>
  );
}
