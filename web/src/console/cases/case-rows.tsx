import type { CaseKind, CaseSummary } from '@ekraah/core/api/review-cases';
import type { TFunction } from 'i18next';
import { cashOutline, flagOutline, hourglassOutline, trashOutline } from 'ionicons/icons';
import { IconBadge, type IconBadgeProps } from '../../components';
import { formatName } from '../../i18n/format';
import { TimeAgo, type LinkRowProps } from '../components';

export const CASE_BADGES: Record<CaseKind, IconBadgeProps> = {
  dispute: { icon: cashOutline, tone: 'accent' },
  three_strikes: { icon: flagOutline, tone: 'danger' },
  overdue_ride: { icon: hourglassOutline, tone: 'warning' },
  deletion_flag: { icon: trashOutline, tone: 'violet' },
};

export function toCaseRow(
  t: TFunction<'console'>,
  { id, kind, user, outcome, openedAt, closedAt }: CaseSummary,
): LinkRowProps {
  return {
    to: `/cases/${id}`,
    leading: <IconBadge {...CASE_BADGES[kind]} />,
    title: t(`cases.kinds.${kind}`),
    caption: outcome ? `${formatName(user)} · ${t(`cases.outcomes.${outcome}`)}` : formatName(user),
    trailing: <TimeAgo at={closedAt ?? openedAt} />,
  };
}
