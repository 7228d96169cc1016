import { formatReceiptText } from './receipt-text';

const REFUND_RECEIPT = {
  kind: 'refund',
  reason: 'late_cancellation',
  amountInr: 23,
  at: '2027-01-10T17:00:00+05:30',
  receiptNo: 'EK00000042',
  pickupLabel: 'Wakad',
  dropLabel: 'Aundh',
  trip: {
    counterpartName: 'Arjun',
    pickupAt: '2027-01-10T18:00:00+05:30',
    segmentKm: 10,
    seatCount: 1,
    farePerSeatInr: 45,
    paidInr: 45,
    refundedInr: 23,
    earnedInr: 22,
  },
  payout: null,
};

describe('formatReceiptText', () => {
  it("lists a rider's trip, fare and reference", () => {
    expect(formatReceiptText(REFUND_RECEIPT).split('\n')).toEqual([
      'Ekraah receipt',
      '50% refund, late cancellation: ₹23',
      '',
      'From: Wakad',
      'To: Aundh',
      'Pickup: 10 Jan 2027, 6:00 pm',
      'Distance: 10 km',
      'Driver: Arjun',
      '',
      '1 seat × ₹45: ₹45',
      'Refunded: − ₹23',
      'Total paid: ₹22',
      '',
      'Receipt number: EK00000042',
      'Date: 10 Jan 2027, 5:00 pm',
    ]);
  });

  it('marks a payout that the bank has not received', () => {
    const payout = { bankName: 'HDFC Bank', lastDigits: '4321', sentAt: null };

    const text = formatReceiptText({ ...REFUND_RECEIPT, kind: 'payout', trip: null, payout });

    expect(text).toContain('Account: HDFC Bank ···· 4321\nSent: In progress');
  });
});
