import { createBookedRide } from '@ekraah/test/booking-scenarios';
import { expect, test } from '@ekraah/test/browser/fixtures';
import { receiveOtp } from '@ekraah/test/otp';

async function openWallet(openPhone, user) {
  const phone = await openPhone(user);
  await phone.getByRole('tab', { name: 'Wallet' }).click();
  return phone;
}

async function fillAccountForm(phone, { repeatedNumber }) {
  await phone.getByRole('button', { name: 'Payout account' }).click();
  await phone.getByLabel('Account number', { exact: true }).fill('5010 0012 4321');
  await phone.getByLabel('Confirm account number').fill(repeatedNumber);
  await phone.getByLabel('IFSC').fill('hdfc 0000001');
}

test('a user adds a bank account, and sees it masked', async ({ backend, openPhone }) => {
  const rider = await backend.createUser();
  const phone = await openWallet(openPhone, rider);
  await fillAccountForm(phone, { repeatedNumber: '501000124321' });
  await expect(phone.getByText('HDFC Bank')).toBeVisible();

  const code = await receiveOtp(backend, rider.user.phone, () =>
    phone.getByRole('button', { name: 'Send code' }).click(),
  );
  await phone.getByLabel('6-digit code').fill(code);

  await expect(phone.getByRole('button', { name: 'HDFC Bank ···· 4321' })).toBeVisible();
});

test('account numbers that differ get a field error', async ({ backend, openPhone }) => {
  const phone = await openWallet(openPhone, await backend.createUser());
  await fillAccountForm(phone, { repeatedNumber: '501000124312' });

  await phone.getByRole('button', { name: 'Send code' }).click();

  await expect(phone.getByRole('alert')).toHaveText("The two account numbers don't match.");
});

test('a rider shares the receipt of a payment', async ({ backend, openPhone }) => {
  const { rider } = await createBookedRide(backend);
  const phone = await openWallet(openPhone, rider);
  await phone.getByRole('button', { name: 'Ride to Longewala' }).click();

  await phone.getByRole('button', { name: 'Share' }).click();

  await expect(phone.getByRole('dialog', { name: 'Share sheet' })).toContainText('Total paid: ₹80');
});
