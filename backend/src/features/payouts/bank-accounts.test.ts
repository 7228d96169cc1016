import { startTestBackend } from '@ekraah/test/backend';
import { getWrongOtp, receiveOtp } from '@ekraah/test/otp';
import { expect, it } from 'vitest';

const TYPED_DETAILS = {
  holderName: ' Meera Iyer ',
  accountNumber: '5010 0012-34321',
  ifsc: 'hdfc O000001',
};

const backend = await startTestBackend();

const getBankAccount = async (user) => (await user.get('/me/wallet/summary')).body.bankAccount;

async function createUserWithOtp() {
  const user = await backend.createUser();
  const code = await receiveOtp(backend, user.user.phone, () => user.post('/me/bank-account/otp'));
  const putAccount = (overrides = {}) =>
    user.put('/me/bank-account', { ...TYPED_DETAILS, code, ...overrides });
  return { user, code, putAccount };
}

it('normalises the typed details, and shows the account masked with its bank', async () => {
  const { user, putAccount } = await createUserWithOtp();

  await putAccount();

  expect(await getBankAccount(user)).toEqual({
    holderName: 'Meera Iyer',
    ifsc: 'HDFC0000001',
    bankName: 'HDFC Bank',
    lastDigits: '4321',
  });
});

it('does not store the account number as plain text', async () => {
  const { user, putAccount } = await createUserWithOtp();

  await putAccount();

  const { encryptedDetails } = await backend.db.bankAccount.findUnique({
    where: { userId: user.id },
  });
  expect(Buffer.from(encryptedDetails).includes('5010001234321')).toBe(false);
});

it('saves nothing with a wrong code', async () => {
  const { user, code, putAccount } = await createUserWithOtp();

  expect((await putAccount({ code: getWrongOtp(code) })).status).toBe(422);
  expect(await getBankAccount(user)).toBeNull();
});

it.each([
  [{ ifsc: 'HDFC1234' }, { ifsc: 'invalid_ifsc' }],
  [{ ifsc: 'HDFC0ZZZZZZ' }, { ifsc: 'unknown_ifsc' }],
  [{ accountNumber: '12345' }, { accountNumber: 'invalid_account_number' }],
])('refuses %j and leaves the code usable', async (overrides, expectedFields) => {
  const { putAccount } = await createUserWithOtp();

  expect((await putAccount(overrides)).body.error.fields).toEqual(expectedFields);
  expect((await putAccount()).status).toBe(200);
});

it('names the bank of an IFSC', async () => {
  const user = await backend.createUser();

  expect((await user.get('/banks', { ifsc: 'sbin0000001' })).body).toEqual({
    ifsc: 'SBIN0000001',
    bankName: 'State Bank of India',
  });
});
