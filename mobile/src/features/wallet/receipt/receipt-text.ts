import type { Receipt } from '@ekraah/core/api/wallet';
import { toIndiaTime } from '@ekraah/core/time';
import {
  formatDistance,
  formatPersonName,
  formatRupees,
  formatSeatCount,
  formatTime,
  i18n,
} from '../../../i18n';
import { formatEntryKind, formatMaskedAccount } from '../entry-display';

interface ReceiptSection {
  title: string;
  lines: { label: string; value: string; isTotal?: boolean }[];
}

type ReceiptTrip = NonNullable<Receipt['trip']>;

const t = i18n.getFixedT(null, 'wallet', 'receipt');

/** The content of a receipt, for the screen and the shared text alike. */
export function listReceiptSections(receipt: Receipt): ReceiptSection[] {
  const { trip, payout } = receipt;
  const sections: ReceiptSection[] = [];
  if (trip) sections.push(buildTripSection(receipt, trip), buildFareSection(receipt, trip));
  if (payout) sections.push(buildPayoutSection(payout));
  sections.push({
    title: t('reference'),
    lines: [
      { label: t('number'), value: receipt.receiptNo },
      { label: t('date'), value: formatFullDateTime(receipt.at) },
    ],
  });
  return sections;
}

export function formatReceiptText(receipt: Receipt): string {
  const amount = formatRupees(Math.abs(receipt.amountInr));
  const heading = `${t('heading')}\n${formatEntryKind(receipt)}: ${amount}`;
  const sections = listReceiptSections(receipt).map(({ lines }) =>
    lines.map(({ label, value }) => `${label}: ${value}`).join('\n'),
  );
  return [heading, ...sections].join('\n\n');
}

function buildTripSection(receipt: Receipt, trip: ReceiptTrip): ReceiptSection {
  return {
    title: t('trip'),
    lines: [
      { label: t('from'), value: receipt.pickupLabel ?? '' },
      { label: t('to'), value: receipt.dropLabel ?? '' },
      { label: t('pickup'), value: formatFullDateTime(trip.pickupAt) },
      { label: t('distance'), value: formatDistance(trip.segmentKm) },
      {
        label: t(receipt.kind === 'earning' ? 'rider' : 'driver'),
        value: formatPersonName({ name: trip.counterpartName }),
      },
    ],
  };
}

function buildFareSection({ kind }: Receipt, trip: ReceiptTrip): ReceiptSection {
  const fareLine = {
    label: `${formatSeatCount(trip.seatCount)} × ${formatRupees(trip.farePerSeatInr)}`,
    value: formatRupees(trip.paidInr),
  };
  const refundLine = { label: t('refunded'), value: formatRupees(-trip.refundedInr) };
  const totalLine =
    kind === 'earning'
      ? { label: t('totalEarned'), value: formatRupees(trip.earnedInr) }
      : { label: t('totalPaid'), value: formatRupees(trip.paidInr - trip.refundedInr) };
  return {
    title: t('fare'),
    lines: [
      fareLine,
      ...(trip.refundedInr > 0 ? [refundLine] : []),
      { ...totalLine, isTotal: true },
    ],
  };
}

function buildPayoutSection(payout: NonNullable<Receipt['payout']>): ReceiptSection {
  return {
    title: t('payout'),
    lines: [
      { label: t('account'), value: formatMaskedAccount(payout) },
      { label: t('sent'), value: payout.sentAt ? formatFullDateTime(payout.sentAt) : t('sending') },
    ],
  };
}

/** 10 Jan 2027, 8:42 am. A receipt is kept for years, so its dates are never relative. */
function formatFullDateTime(timestamp: string): string {
  const { day, month, year } = toIndiaTime(timestamp);
  return `${day} ${i18n.t(`time.months.${month}`)} ${year}, ${formatTime(timestamp)}`;
}
