import { formatEntryAmount, formatEntryKind } from './entry-display';

describe('formatEntryAmount', () => {
  it.each([
    ['payment', 40, '− ₹40'],
    ['refund', 20, '+ ₹20'],
    ['earning', 160, '+ ₹160'],
    ['earning', -20, '− ₹20'],
    ['payout', 120000, '₹1,20,000'],
  ])('shows a %s of %d as %s', (kind, amountInr, expected) => {
    expect(formatEntryAmount({ kind, amountInr })).toBe(expected);
  });
});

describe('formatEntryKind', () => {
  it.each([
    ['payment', 'seat_booked', 40, 'Payment'],
    ['refund', 'late_cancellation', 20, '50% refund, late cancellation'],
    ['refund', 'ride_cancelled', 20, 'Refund, ride cancelled'],
    ['earning', 'late_cancellation', 20, 'Earning, late cancellation'],
    ['earning', 'dispute', -40, 'Earning taken back, dispute'],
  ])('describes a %s for %s of %d as "%s"', (kind, reason, amountInr, expected) => {
    expect(formatEntryKind({ kind, reason, amountInr })).toBe(expected);
  });
});
