import type { Series } from '@ekraah/core/entities';
import type { ScheduledOffer } from '@ekraah/core/rides';
import { parseIndiaDateTime, toIndiaTimeOfDay } from '@ekraah/core/time';
import { useTranslation } from 'react-i18next';
import { useScreenExit, type ScreenProps } from '../../navigation';
import { showToast } from '../../services';
import { useSeriesDetail } from '../series';
import { DriverGate } from './DriverGate';
import { createDraft, type OfferDraft } from './form/offer-draft';
import { OfferFormScreen } from './form/OfferFormScreen';
import { FormFallback } from './FormFallback';
import { useEditSeries } from './queries';

export function EditSeriesScreen({ route }: ScreenProps<'EditSeries'>) {
  const { t } = useTranslation('offerRide', { keyPrefix: 'editSeries' });
  const { closeScreen } = useScreenExit();
  const { seriesId } = route.params;
  const detailQuery = useSeriesDetail(seriesId);
  const editMutation = useEditSeries();
  if (!detailQuery.data) return <FormFallback title={t('title')} query={detailQuery} />;
  const { series } = detailQuery.data;

  function saveSeries({ offer, departAt, recurrence }: ScheduledOffer) {
    return editMutation.mutateAsync({
      params: { id: seriesId },
      body: { ...offer, ...recurrence, departTime: toIndiaTimeOfDay(departAt) },
    });
  }

  return (
    <DriverGate title={t('title')}>
      {(vehicles) => (
        <OfferFormScreen
          title={t('title')}
          target={{ kind: 'series', id: seriesId }}
          vehicles={vehicles}
          initialDraft={createSeriesDraft(series)}
          saveOffer={saveSeries}
          onSaved={() => {
            showToast(t('saved'));
            closeScreen();
          }}
        />
      )}
    </DriverGate>
  );
}

function createSeriesDraft(series: Series): OfferDraft {
  const { startDate, departTime, weekdays, endDate } = series;
  const departAt = parseIndiaDateTime(startDate, departTime).toISOString();
  return createDraft({ offer: series, departAt, recurrence: { weekdays, endDate } });
}
