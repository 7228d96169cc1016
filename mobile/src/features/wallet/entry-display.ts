import type { BankAccount, WalletEntry } from '@ekraah/core/api/wallet';
import type { Tone } from '@ekraah/core/tokens';
import type { IconName } from '../../design-system';
import { formatRupees, i18n } from '../../i18n';

type EntryAmount = Pick<WalletEntry, 'kind' | 'amountInr'>;

const ENTRY_STYLES = {
  payment: { icon: 'arrow-up', tone: 'neutral', sign: '− ' },
  refund: { icon: 'return-down-back', tone: 'accent', sign: '+ ' },
  earning: { icon: 'arrow-down', tone: 'success', sign: '+ ' },
  reversal: { icon: 'arrow-undo-outline', tone: 'danger', sign: '− ' },
  // A payout moves money that the user already owns, so it has no sign.
  payout: { icon: 'business-outline', tone: 'violet', sign: '' },
} satisfies Record<string, { icon: IconName; tone: Tone; sign: string }>;

/** An earning that is taken back is shown as a kind of its own. */
function getDisplayKind({ kind, amountInr }: EntryAmount) {
  return amountInr < 0 ? 'reversal' : kind;
}

export function getEntryStyle(entry: EntryAmount) {
  return ENTRY_STYLES[getDisplayKind(entry)];
}

/** + ₹160 */
export function formatEntryAmount(entry: EntryAmount): string {
  return getEntryStyle(entry).sign + formatRupees(Math.abs(entry.amountInr));
}

/** Ride to Shivajinagar */
export function formatEntryTitle({ dropLabel }: WalletEntry): string {
  return dropLabel === undefined
    ? i18n.t('wallet:entry.payoutTitle')
    : i18n.t('wallet:entry.rideTitle', { place: dropLabel });
}

/** "Payment", or with an unusual reason "50% refund, late cancellation". */
export function formatEntryKind(entry: EntryAmount & Pick<WalletEntry, 'reason'>): string {
  const { kind, reason } = entry;
  const isHalfRefund =
    kind === 'refund' && (reason === 'late_cancellation' || reason === 'no_show');
  const kindText = i18n.t(
    `wallet:entry.kinds.${isHalfRefund ? 'halfRefund' : getDisplayKind(entry)}`,
  );
  if (reason === 'seat_booked' || reason === 'trip_completed' || reason === 'weekly_payout') {
    return kindText;
  }
  return `${kindText}, ${i18n.t(`wallet:entry.reasons.${reason}`)}`;
}

/** HDFC Bank ···· 4321 */
export function formatMaskedAccount(account: Pick<BankAccount, 'bankName' | 'lastDigits'>): string {
  return `${account.bankName} ···· ${account.lastDigits}`;
}
