import { SECOND_MS } from '@ekraah/core/time';
import { RADIUS } from '@ekraah/core/tokens';
import { isPositionStale } from '@ekraah/core/tracking';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Text, useTheme } from '../../../design-system';
import { formatTimeAgo } from '../../../i18n';
import { useIsOnline, useNow } from '../../../services';

const APPEARANCES = {
  live: { icon: 'ellipse', size: 10, color: 'success' },
  stale: { icon: 'time', size: 14, color: 'warning' },
  offline: { icon: 'cloud-offline', size: 14, color: 'warning' },
} as const;

/** `at` is the time of the car's last position that reached the server. */
export function PositionAgePill({ at }: { at?: string }) {
  const { t } = useTranslation('liveTrip', { keyPrefix: 'position' });
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const now = useNow(SECOND_MS);
  if (isOnline && !at) return null;

  const onlineState = at && isPositionStale(new Date(at), now) ? 'stale' : 'live';
  const state = isOnline ? onlineState : 'offline';
  const { icon, size, color } = APPEARANCES[state];
  return (
    <Row
      accessible
      gap="xs"
      paddingX="md"
      paddingY="sm"
      style={{ flexShrink: 1, borderRadius: RADIUS.round, backgroundColor: colors.page }}
    >
      <Icon name={icon} size={size} color={color} />
      <Text variant="smallStrong" color={color} style={{ fontVariant: ['tabular-nums'] }}>
        {at ? `${t(state)} · ${formatTimeAgo(at, now)}` : t(state)}
      </Text>
    </Row>
  );
}
