import { SECOND_MS } from '@ekraah/core/time';
import { radioOutline, timeOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { useServerTimeMs } from '../api/server-clock';
import { formatAge } from '../i18n/format';
import { Icon } from './Icon';
import { Pill } from './Pill';

const MAX_LIVE_AGE_MS = 30 * SECOND_MS;

/** `subject` says whose position it is, where a map shows two. */
export function PositionAge({ at, subject }: { at: string; subject?: string }) {
  const { t } = useTranslation();
  const nowMs = useServerTimeMs();
  const isLive = nowMs - Date.parse(at) <= MAX_LIVE_AGE_MS;
  return (
    <Pill tone={isLive ? 'success' : 'warning'}>
      <Icon icon={isLive ? radioOutline : timeOutline} />
      {subject && `${subject}: `}
      {t(isLive ? 'position.live' : 'position.stale', { age: formatAge(at, nowMs) })}
    </Pill>
  );
}
