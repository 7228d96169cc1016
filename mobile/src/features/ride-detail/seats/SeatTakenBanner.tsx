import { useTranslation } from 'react-i18next';
import { Banner, Stack } from '../../../design-system';
import { formatSeatNos } from '../../../i18n';
import type { SeatSelection } from './use-seat-selection';

export function SeatTakenBanner({ selection }: { selection: SeatSelection }) {
  const { t } = useTranslation('rideDetail', { keyPrefix: 'seats' });
  const { seatNos, takenSeatNos } = selection;
  if (takenSeatNos.length === 0) return null;

  const taken = formatSeatNos(takenSeatNos);
  const message =
    seatNos.length > 0
      ? t('replaced', { taken, selected: formatSeatNos(seatNos) })
      : t('notReplaced', { taken });
  return (
    <Stack paddingX="lg" paddingY="sm">
      <Banner tone="warning" title={t('taken')} message={message} />
    </Stack>
  );
}
