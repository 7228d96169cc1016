import { requireSuccess } from '@ekraah/test/api-client';
import { createStartedRide } from '@ekraah/test/booking-scenarios';
import { dropRider, pickUpRider } from '@ekraah/test/bookings';
import { expect, test } from '@ekraah/test/browser/fixtures';
import { getContactLinkToken, raiseSos } from '@ekraah/test/safety';

async function openSharedTrip({ backend, openWebPage }, options = {}) {
  const { driver, rider, ride, booking } = await createStartedRide(backend);
  await pickUpRider(driver, booking);
  await requireSuccess(rider.post(`/rides/${ride.id}/share`));
  const path = `/trip/${await getContactLinkToken(backend, rider)}`;
  const page = await openWebPage(path, { viewport: { width: 390, height: 844 }, ...options });
  return { driver, rider, ride, booking, page };
}

test('a contact follows a trip until the rider stops sharing', async ({ backend, openWebPage }) => {
  const { rider, ride, page } = await openSharedTrip({ backend, openWebPage });
  const { vehicle } = await requireSuccess(rider.get(`/rides/${ride.id}`));
  await expect(page.getByRole('heading', { name: 'Meera is on the way' })).toBeVisible();
  await expect(page.getByText(vehicle.plate)).toBeVisible();
  await expect(page.getByRole('img', { name: 'The car' })).toBeInViewport();

  await requireSuccess(rider.delete(`/rides/${ride.id}/share`));

  await expect(page.getByRole('heading', { name: 'This link has expired' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Call 112' })).toHaveAttribute('href', 'tel:112');
});

test("a Hindi browser sees a stale position's age in Hindi", async ({ backend, openWebPage }) => {
  const { page } = await openSharedTrip({ backend, openWebPage }, { locale: 'hi-IN' });

  await backend.advanceClock(180_000);

  await expect(page.getByText('आखिरी लोकेशन 3 मिनट पहले')).toBeVisible();
});

test('a contact still sees an SOS and its position after the drop', async ({
  backend,
  openWebPage,
}) => {
  const { driver, rider, ride, booking, page } = await openSharedTrip({ backend, openWebPage });

  await raiseSos(rider, ride, { lat: 27.41, lng: 70.2 });
  await dropRider(driver, booking);

  await expect(page.getByText('SOS still active')).toBeVisible();
  await expect(page.getByText('27.41000, 70.20000')).toBeVisible();
});
