import { useServerTimeMs } from '../../api/server-clock';
import { formatAge, formatDateTime } from '../../i18n/format';

export function TimeAgo({ at }: { at: string }) {
  const nowMs = useServerTimeMs();
  return (
    <time dateTime={at} title={formatDateTime(at)}>
      {formatAge(at, nowMs)}
    </time>
  );
}
