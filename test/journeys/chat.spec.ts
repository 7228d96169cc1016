import { createBookedRide } from '@ekraah/test/booking-scenarios';
import { postBookingAction } from '@ekraah/test/bookings';
import { expect, test } from '@ekraah/test/browser/fixtures';
import { listMessageTexts, openChat } from '@ekraah/test/chat';

async function openChatScreen(phone) {
  await phone.getByRole('button', { name: /^Group chat/ }).click();
  await expect(phone.getByRole('button', { name: 'Who is in this chat' })).toBeVisible();
}

async function sendText(phone, text) {
  await phone.getByRole('textbox', { name: 'Message' }).fill(text);
  await phone.getByRole('button', { name: 'Send', exact: true }).click();
}

test('Acceptance check 8: Chat access', async ({ backend, openPhone }) => {
  const { driver, rider } = await createBookedRide(backend);
  const [driverPhone, riderPhone] = [await openPhone(driver), await openPhone(rider)];
  await openChatScreen(driverPhone);
  await openChatScreen(riderPhone);
  await expect(driverPhone.getByText('No messages yet')).toBeVisible();
  // Without polling, only the socket can deliver the message.
  await driverPhone.route('**/messages?*', (route) => route.abort());

  await sendText(riderPhone, '<b>नमस्ते</b> 👋');

  await expect(driverPhone.getByText('<b>नमस्ते</b> 👋')).toBeVisible();

  const declined = await createBookedRide(backend, { mode: 'approval' });
  await postBookingAction(declined.driver, declined.booking, 'decline');
  const declinedPhone = await openPhone(declined.rider);
  await declinedPhone.getByRole('tab', { name: 'My trips' }).click();
  await declinedPhone.getByText('Cancelled', { exact: true }).click();
  await declinedPhone.getByRole('button', { name: /Declined/ }).click();

  await expect(declinedPhone.getByRole('button', { name: 'Back' })).toBeVisible();
  await expect(declinedPhone.getByRole('button', { name: /^Group chat/ })).toHaveCount(0);
  expect((await declined.rider.get(`/rides/${declined.ride.id}/messages`)).status).toBe(403);
});

test('messages written offline survive a restart and go once, in order', async ({
  backend,
  openPhone,
}) => {
  const { driver, rider, ride } = await createBookedRide(backend);
  const phone = await openPhone(rider);
  await openChatScreen(phone);
  await phone.setOffline(true);
  for (const text of ['First', 'Second', 'Third']) await sendText(phone, text);
  await expect(phone.getByRole('img', { name: 'Waiting to send' })).toHaveCount(3);
  await expect.poll(() => phone.evaluate(() => JSON.stringify(localStorage))).toContain('Third');
  await (await openChat(driver, ride)).sendText('Missed');

  await phone.reload();
  await phone.setOffline(false);

  await expect
    .poll(() => listMessageTexts(driver, ride))
    .toEqual(['Missed', 'First', 'Second', 'Third']);
  await phone.getByRole('button', { name: 'Group chat, 1 new message' }).click();
  await expect(phone.getByText('Missed')).toBeVisible();
  await expect(phone.getByRole('img', { name: 'Sent', exact: true })).toHaveCount(3);
});
