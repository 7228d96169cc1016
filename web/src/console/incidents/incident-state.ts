import type { SosIncident } from '@ekraah/core/api/safety';
import type { TFunction } from 'i18next';
import { formatName } from '../../i18n/format';

/** Nobody has taken the incident, or its sender has pressed SOS again since. */
export function isUnanswered({ takenAt, lastPressedAt }: SosIncident): boolean {
  return takenAt === null || lastPressedAt > takenAt;
}

export function describeResponse(
  t: TFunction<'console'>,
  { status, takenBy }: SosIncident,
): string {
  if (status === 'handled') return t('incidents.statuses.handled');
  return takenBy ? t('incidents.takenBy', { name: formatName(takenBy) }) : t('incidents.untaken');
}
