import type { CaseDetail, CaseOption, CaseOutcome } from '@ekraah/core/api/review-cases';
import { useTranslation } from 'react-i18next';
import { formatName, formatRupees } from '../../i18n/format';
import { NoteAction, type ShortcutButtonProps } from '../components';

const OUTCOME_BUTTONS: Record<CaseOutcome, Pick<ShortcutButtonProps, 'shortcut' | 'variant'>> = {
  booking_refunded: { shortcut: 'R', variant: 'primary' },
  driver_suspended: { shortcut: 'S', variant: 'danger' },
  ride_completed: { shortcut: 'E', variant: 'primary' },
  ride_cancelled: { shortcut: 'X', variant: 'danger' },
  dismissed: { shortcut: 'C', variant: 'secondary' },
};

interface CaseActionProps {
  reviewCase: CaseDetail;
  option: CaseOption;
  onConfirm: (note: string) => Promise<unknown>;
}

export function CaseAction({ reviewCase: { kind, user }, option, onConfirm }: CaseActionProps) {
  const { t } = useTranslation('console');
  const { outcome, refundInr, earningInr } = option;
  const action = kind === 'dispute' && outcome === 'dismissed' ? 'fare_upheld' : outcome;
  const values = {
    name: formatName(user),
    refund: formatRupees(refundInr),
    earning: formatRupees(earningInr),
  };
  return (
    <NoteAction
      {...OUTCOME_BUTTONS[outcome]}
      label={t(`cases.actions.${action}.label`, values)}
      title={t(`cases.actions.${action}.title`, values)}
      message={t(`cases.actions.${action}.message`, values)}
      onConfirm={onConfirm}
    />
  );
}
