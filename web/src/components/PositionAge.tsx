import { isPositionStale } from '@ekraah/core/tracking';
import { radioOutline, timeOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { useServerTimeMs } from '../api/server-clock';
import { formatAge } from '../i18n/format';
import { Icon } from './Icon';
import { Pill } from './Pill';

/** `subject` says whose position it is, where a map shows two. */
export function PositionAge({ at, subject }: { at: string; subject?: string }) {
  const { t } = useTranslation();
  const nowMs = useServerTimeMs();
  const isLive = !isPositionStale(new Date(at), new Date(nowMs));
  return (
    <Pill tone={isLive ? 'success' : 'warning'}>
      <Icon icon={isLive ? radioOutline : timeOutline} />
      {subject && `${subject}: `}
      {t(isLive ? 'position.live' : 'position.stale', { age: formatAge(at, nowMs) })}
    </Pill>
  );
}
