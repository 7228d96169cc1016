import { addMilliseconds, DAY_MS, toIndiaDate } from '@ekraah/core/time';
import { formatDay, i18n } from '../../../i18n';

/** "Today's commute", "Tomorrow's commute" or "Commute · Mon 11 Jan". */
export function formatCommuteTitle(at: string, now: Date): string {
  const date = toIndiaDate(at);
  if (date === toIndiaDate(now)) return i18n.t('commutes:next.today');
  if (date === toIndiaDate(addMilliseconds(now, DAY_MS))) return i18n.t('commutes:next.tomorrow');
  return i18n.t('commutes:next.later', { day: formatDay(at, now) });
}
