import type { NamedPoint } from '@ekraah/core/geometry';
import { MIN_TOUCH_SIZE } from '@ekraah/core/tokens';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, Row, Stack, StopDot, Text, Touchable } from '../../../design-system';

export type TripEnd = 'from' | 'to';

interface PlacesCardProps {
  from?: NamedPoint;
  to?: NamedPoint;
  onEdit: (end: TripEnd) => void;
  onSwap: () => void;
}

export function PlacesCard({ from, to, onEdit, onSwap }: PlacesCardProps) {
  const { t } = useTranslation('findRide', { keyPrefix: 'places' });
  return (
    <Card paddingY="xxs">
      <Row>
        <Stack flex gap="none">
          <PlaceButton end="from" point={from} onPress={() => onEdit('from')} />
          <PlaceButton end="to" point={to} onPress={() => onEdit('to')} />
        </Stack>
        <IconButton
          variant="raised"
          size={40}
          icon="swap-vertical"
          label={t('swap')}
          isDisabled={!from || !to}
          onPress={onSwap}
        />
      </Row>
    </Card>
  );
}

interface PlaceButtonProps {
  end: TripEnd;
  point?: NamedPoint;
  onPress: () => void;
}

function PlaceButton({ end, point, onPress }: PlaceButtonProps) {
  const { t } = useTranslation('findRide', { keyPrefix: 'places' });
  return (
    <Touchable aria-label={point ? `${t(end)}: ${point.label}` : t(end)} onPress={onPress}>
      <Row gap="md" style={{ minHeight: MIN_TOUCH_SIZE }}>
        <StopDot kind={end === 'from' ? 'pickup' : 'drop'} />
        <Text flex variant="strong" color={point ? 'text' : 'muted'} numberOfLines={1}>
          {point?.label ?? t(end)}
        </Text>
      </Row>
    </Touchable>
  );
}
