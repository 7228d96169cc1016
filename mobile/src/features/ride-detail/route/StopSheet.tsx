import type { RideDetail } from '@ekraah/core/api/ride-detail';
import type { Quote } from '@ekraah/core/entities';
import type { NamedPoint } from '@ekraah/core/geometry';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Sheet, StopDot, Text } from '../../../design-system';
import { formatRupees, formatTime } from '../../../i18n';
import { useNow } from '../../../services';
import { addQuoteEnds, listStopChoices, type SegmentEnd } from './stop-choices';

interface StopSheetProps {
  detail: RideDetail;
  /** Its ends stay among the choices, so that the rider can undo a change. */
  initialQuote: Quote | null;
  end: SegmentEnd;
  onSelect: (point: NamedPoint) => void;
  onClose: () => void;
}

export function StopSheet({ detail, initialQuote, end, onSelect, onClose }: StopSheetProps) {
  const { t } = useTranslation('rideDetail');
  const stops = addQuoteEnds(detail.stops, initialQuote);
  const choices = listStopChoices({ ...detail, stops }, end, useNow());

  return (
    <Sheet isOpen title={t(`${end}.change`)} onClose={onClose}>
      <Text color="muted">{t(choices.length > 0 ? 'stops.hint' : 'stops.none')}</Text>
      {choices.length > 0 && (
        <ListGroup>
          {choices.map(({ stop: { km, at, ...point }, farePerSeatInr }) => {
            const isCurrent = point.label === detail.quote?.[end].label;
            return (
              <ListRow
                key={`${point.label} ${km}`}
                leading={<StopDot kind={isCurrent ? end : 'stop'} />}
                title={point.label}
                titleColor={isCurrent ? 'accent' : 'text'}
                subtitle={formatTime(at)}
                trailing={<Text variant="strong">{formatRupees(farePerSeatInr)}</Text>}
                onPress={() => {
                  onSelect(point);
                  onClose();
                }}
              />
            );
          })}
        </ListGroup>
      )}
    </Sheet>
  );
}
