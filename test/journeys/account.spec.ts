import { requireSuccess } from '@ekraah/test/api-client';
import { expect, test } from '@ekraah/test/browser/fixtures';
import { pickPhoto, sendDocumentPhotos } from '@ekraah/test/browser/photos';
import { getWrongOtp, receiveOtp, requestPhoneOtp } from '@ekraah/test/otp';
import { getDocumentStatuses } from '@ekraah/test/verification';

const PHONE_NUMBER = '+919876543210';

const clickButton = (phone, name) => phone.getByRole('button', { name, exact: true }).click();
const fillField = (phone, name, text) => phone.getByRole('textbox', { name }).fill(text);

test('Acceptance check 1: New account', async ({ backend, openPhone }) => {
  const user = await backend.signIn({ sub: 'new-account' });
  const code = await requestPhoneOtp(backend, user, PHONE_NUMBER);
  await requireSuccess(user.post('/auth/otp/verify', { phone: PHONE_NUMBER, code }));
  const phone = await openPhone(user);
  await clickButton(phone, 'Continue');
  await expect(phone.getByRole('heading', { name: 'Verify your phone' })).toBeVisible();
  await clickButton(phone, 'Continue');

  await clickButton(phone, 'Save');

  await expect(phone.getByRole('alert')).toHaveText([
    "Enter your emergency contact's name.",
    "Enter your emergency contact's number.",
  ]);
  expect((await user.get('/me')).body.profileComplete).toBe(false);
});

test('a new user goes from sign-in through the OTP to Home', async ({ backend, openPhone }) => {
  const phone = await openPhone();
  await clickButton(phone, 'Continue with Google');
  await clickButton(phone, /Neha Joshi/);

  await pickPhoto(phone, 'Add a photo');
  await expect(phone.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await phone.getByRole('radio', { name: 'Female' }).click();
  await clickButton(phone, 'Continue');

  await fillField(phone, 'Mobile number', '098765-43210');
  const code = await receiveOtp(backend, PHONE_NUMBER, () => clickButton(phone, 'Send code'));
  await fillField(phone, '6-digit code', getWrongOtp(code));
  await expect(phone.getByRole('alert')).toContainText("That code isn't right");
  await fillField(phone, '6-digit code', code);

  await fillField(phone, "Contact's name", 'Asha Joshi');
  await fillField(phone, "Contact's phone", '91234 56789');
  await clickButton(phone, 'Save');

  await phone.getByRole('switch', { name: 'Same gender only' }).click();
  await clickButton(phone, 'Finish');

  await expect(phone.getByRole('heading', { name: 'Neha' })).toBeVisible();
  await expect(phone.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a car owner sends every document for review', async ({ backend, openPhone }) => {
  const owner = await backend.createUser();
  const phone = await openPhone(owner);
  await phone.getByRole('tab', { name: 'Profile' }).click();
  await clickButton(phone, /Vehicle and documents/);

  await clickButton(phone, 'Add your ID');
  await sendDocumentPhotos(phone, ['Front side', 'Reverse side']);
  await clickButton(phone, 'Add a selfie');
  await sendDocumentPhotos(phone, ['Selfie']);
  await clickButton(phone, 'Add your licence');
  await sendDocumentPhotos(phone, ['Front side']);
  await clickButton(phone, 'Add your vehicle');
  await fillField(phone, 'Number plate', 'ka01ab1234');
  await fillField(phone, 'Make', 'Maruti Suzuki');
  await fillField(phone, 'Model', 'Swift');
  await fillField(phone, 'Colour', 'Red');
  await clickButton(phone, 'Continue');
  await sendDocumentPhotos(phone, ['Front side']);

  await expect(phone.getByRole('heading', { name: 'We have everything' })).toBeVisible();
  await expect(phone.getByText('KA 01 AB 1234')).toBeVisible();
  expect(await getDocumentStatuses(owner)).toEqual({
    id: 'pending',
    selfie: 'pending',
    licence: 'pending',
    rc: 'pending',
  });
});

test('sign-out revokes the session and clears the device', async ({ backend, openPhone }) => {
  const rider = await backend.createUser({ name: 'Kavya Rao' });
  const phone = await openPhone(rider);
  const readStorage = () => phone.evaluate(() => JSON.stringify(window.localStorage));
  await expect.poll(readStorage).toContain('Kavya');
  await phone.getByRole('tab', { name: 'Profile' }).click();

  await clickButton(phone, 'Sign out');
  await clickButton(phone.getByRole('alertdialog'), 'Sign out');

  await expect(phone.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
  await expect.poll(readStorage).not.toContain('Kavya');
  expect((await rider.get('/me')).status).toBe(401);
});
