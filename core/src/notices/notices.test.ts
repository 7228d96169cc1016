import { expect, it } from 'vitest';
import { describeNotice } from '.';
import { NOTICE_KINDS } from '../entities';

it.each(NOTICE_KINDS)('describes %s in Hindi', (kind) => {
  const { title, body } = describeNotice({ kind, actorName: 'Arjun', details: {} }, 'hi');

  expect([title, body]).toEqual([
    expect.stringMatching(/\p{Script=Devanagari}/u),
    expect.stringMatching(/\p{Script=Devanagari}/u),
  ]);
});

it('groups the digits of an amount in the Indian way', () => {
  const { body } = describeNotice(
    { kind: 'payout_sent', actorName: null, details: { amountInr: 120_000 } },
    'en',
  );

  expect(body).toContain('₹1,20,000');
});

it("does not interpret markup or placeholders in a user's reason", () => {
  const reason = '<b>Full</b> {{name}} $t(unknownActor) $&';

  const { body } = describeNotice(
    { kind: 'request_declined', actorName: 'Arjun', details: { reason } },
    'en',
  );

  expect(body).toContain(`Reason: ${reason}`);
});
