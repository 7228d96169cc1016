import { SPACE } from '@ekraah/core/tokens';
import { createBookedRide, createStartedRide } from '@ekraah/test/booking-scenarios';
import { expect, test } from '@ekraah/test/browser/fixtures';
import { holdSosButton } from '@ekraah/test/browser/sos';
import { openContactLink, raiseSos } from '@ekraah/test/safety';

const LOCATION = { lat: 27.41, lng: 70.2 };

async function openLiveTrip({ backend, openPhone }) {
  const { rider, ride } = await createStartedRide(backend);
  const phone = await openPhone(rider, { location: LOCATION });
  await phone.getByRole('button', { name: 'Open live trip' }).click();
  await expect(phone.getByRole('button', { name: /^SOS/ })).toBeVisible();
  return { rider, ride, phone };
}

test('Acceptance check 9: Offline SOS', async ({ backend, openPhone }) => {
  const { rider, ride, phone } = await openLiveTrip({ backend, openPhone });
  const { vehicle } = (await rider.get(`/rides/${ride.id}`)).body;
  await phone.setOffline(true);

  await holdSosButton(phone);

  const composer = phone.getByRole('dialog', { name: 'SMS composer' });
  await expect(composer).toContainText(`${rider.user.emergencyPhone}, 112`);
  await expect(composer).toContainText(`${vehicle.plate}. My location: 27.41000, 70.20000`);

  await expect
    .poll(() => phone.evaluate(() => Object.values(localStorage).join()))
    .toContain('"hasFallenBack":true');
  await phone.reload();
  await phone.getByRole('button', { name: 'Your SOS is waiting for a connection' }).click();
  await phone.setOffline(false);

  await expect(phone.getByRole('heading', { name: 'SOS sent' })).toBeVisible();
  expect((await rider.get('/me/sos')).body.event).toMatchObject({ ...LOCATION, status: 'open' });
});

test('an SOS that gets no answer opens the SMS composer', async ({ backend, openPhone }) => {
  const { phone } = await openLiveTrip({ backend, openPhone });
  await phone.route(
    (url) => url.pathname === '/sos',
    () => undefined,
  );

  await holdSosButton(phone);

  await expect(phone.getByRole('dialog', { name: 'SMS composer' })).toBeVisible();
});

test("an SOS follows the rider's position until they are safe", async ({ backend, openPhone }) => {
  const { rider, phone } = await openLiveTrip({ backend, openPhone });
  const getSharedSos = async () => (await openContactLink(backend, rider)).body.sos;

  await holdSosButton(phone);
  await expect(phone.getByText(/^SMS with your trip link sent/)).toBeVisible();
  await phone.setLocation({ lat: 27.45, lng: 70.21 });
  await expect.poll(getSharedSos).toMatchObject({ position: { lat: 27.45, lng: 70.21 } });

  await phone.getByRole('button', { name: "I'm safe" }).click();
  await phone.getByRole('button', { name: "Yes, I'm safe" }).click();

  await expect(phone.getByRole('heading', { name: "Glad you're safe" })).toBeVisible();
  expect((await getSharedSos()).state).toBe('safe');
});

test('a rider raises an SOS while a sheet is open', async ({ backend, openPhone }) => {
  const { phone } = await openLiveTrip({ backend, openPhone });
  await phone.getByRole('button', { name: 'Share trip' }).click();
  const sheet = phone.getByRole('dialog', { name: 'Share trip' });

  await holdSosButton(phone, sheet);

  await expect(phone.getByRole('heading', { name: 'SOS sent' })).toBeVisible();
  await expect(sheet).toBeHidden();
});

test('the bar of an active SOS sits directly below the tabs', async ({ backend, openPhone }) => {
  const { rider, ride } = await createStartedRide(backend);
  await raiseSos(rider, ride);
  const phone = await openPhone(rider, { location: LOCATION });

  const bar = await phone.getByRole('button', { name: 'Your SOS is active' }).boundingBox();
  const tab = await phone.getByRole('tab', { name: 'Home' }).boundingBox();

  expect(bar.y - (tab.y + tab.height)).toBe(SPACE.xs);
});

test('a rider shares a trip and stops sharing it', async ({ backend, openPhone }) => {
  const { rider, phone } = await openLiveTrip({ backend, openPhone });

  await phone.getByRole('button', { name: 'Share trip' }).click();
  await phone.getByRole('button', { name: 'Send link by SMS' }).click();
  await expect(phone.getByText('SMS sent')).toBeVisible();
  expect((await openContactLink(backend, rider)).status).toBe(200);

  await phone.getByRole('button', { name: 'Stop sharing' }).click();

  await expect(phone.getByRole('button', { name: 'Share trip' })).toBeVisible();
  expect((await openContactLink(backend, rider)).status).toBe(404);
});

test('a driver calls their emergency contact offline', async ({ backend, openPhone }) => {
  const { driver } = await createBookedRide(backend);
  const phone = await openPhone(driver);
  await phone.getByRole('tab', { name: 'My trips' }).click();
  const tripCard = phone.getByRole('button', { name: 'of 3 booked' });
  await tripCard.waitFor();
  await phone.setOffline(true);

  await tripCard.click();
  await phone.getByRole('button', { name: `Call ${driver.user.emergencyName}` }).click();

  await expect(phone.getByRole('dialog', { name: 'Dialer' })).toContainText(
    driver.user.emergencyPhone,
  );
});
