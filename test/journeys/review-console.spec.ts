import { formatPhone } from '@ekraah/core/phone';
import { requireSuccess } from '@ekraah/test/api-client';
import { createBookedRide, createStartedRide } from '@ekraah/test/booking-scenarios';
import { getBooking, pickUpRider } from '@ekraah/test/bookings';
import { expect, test } from '@ekraah/test/browser/fixtures';
import { sendDocumentPhotos } from '@ekraah/test/browser/photos';
import { choosePlace } from '@ekraah/test/browser/places';
import { holdSosButton } from '@ekraah/test/browser/sos';
import { getContactLinkToken, raiseSos } from '@ekraah/test/safety';
import { addVehicle, submitDocument, submitIdentity } from '@ekraah/test/verification';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

async function openConsole(openWebPage) {
  const page = await openWebPage('/admin');
  await getButton(page, 'Test login: reviewer').click();
  await expect(page.getByRole('heading', { name: 'Verification' })).toBeVisible();
  return page;
}

async function waitForDocument(page, title) {
  await expect(getButton(page, `${title} Waiting`)).toHaveAttribute('aria-pressed', 'true');
  await expect(getButton(page, 'Approve')).toBeEnabled();
}

async function approveDocument(page, title) {
  await waitForDocument(page, title);
  await page.keyboard.press('a');
  await expect(getButton(page, `${title} Approved`)).toBeVisible();
}

async function submitNote(page, note) {
  await expect(page.getByRole('dialog').getByRole('textbox')).toBeFocused();
  await page.keyboard.insertText(note);
  await page.keyboard.press('Control+Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a new driver is rejected, tries again, is approved and publishes', async ({
  backend,
  openPhone,
  openWebPage,
}) => {
  const user = await backend.createUser();
  await submitDocument(user, 'licence');
  await submitDocument(user, 'rc', (await addVehicle(user)).id);
  const phone = await openPhone(user);
  await phone.getByRole('button', { name: 'Offer ride' }).click();
  await getButton(phone, 'Add your ID').click();
  await sendDocumentPhotos(phone, ['Front side', 'Reverse side']);
  await getButton(phone, 'Add a selfie').click();
  await sendDocumentPhotos(phone, ['Selfie']);
  await expect(phone.getByRole('heading', { name: 'We have everything' })).toBeVisible();

  const page = await openConsole(openWebPage);
  await approveDocument(page, 'ID');
  await waitForDocument(page, 'Selfie');
  await page.keyboard.press('r');
  await submitNote(page, 'Too dark to see your face.');
  await approveDocument(page, 'Licence');
  await approveDocument(page, 'Registration');

  await expect(
    phone.getByRole('button', { name: /Selfie.*Too dark to see your face/ }),
  ).toBeVisible();
  await getButton(phone, 'Try again').click();
  await sendDocumentPhotos(phone, ['Selfie']);
  await approveDocument(page, 'Selfie');

  await getButton(phone, 'Offer a ride').click();
  await choosePlace(phone, 'Leaving from', 'Hinjewadi');
  await choosePlace(phone, 'Going to', 'Shivajinagar');
  await getButton(phone, 'Publish ride').click();
  await expect(phone.getByRole('heading', { name: 'Your ride is live' })).toBeVisible();
});

test('an SOS goes from the phone to handled', async ({ backend, openPhone, openWebPage }) => {
  const { driver, rider } = await createStartedRide(backend);
  const page = await openConsole(openWebPage);
  const banner = page.getByRole('region', { name: 'Open SOS incidents' });
  const phone = await openPhone(rider, { location: { lat: 27.41, lng: 70.2 } });
  await phone.getByRole('button', { name: 'Open live trip' }).click();

  await holdSosButton(phone);

  await expect(getButton(banner, 'Silence')).toBeVisible();
  await banner.getByRole('link', { name: 'SOS from Meera Iyer' }).click();
  await expect(page.getByText('27.41000, 70.20000')).toBeVisible();
  await expect(page.getByRole('link', { name: formatPhone(driver.user.phone) })).toBeVisible();
  const contactPage = await openWebPage(`/trip/${await getContactLinkToken(backend, rider)}`);
  await expect(contactPage.getByRole('alert')).toContainText('Meera needs help');
  await expect(contactPage.getByText('27.41000, 70.20000')).toBeVisible();
  await expect(contactPage.getByRole('img', { name: 'SOS position' })).toBeInViewport();

  await page.keyboard.press('t');
  await expect(banner).toContainText('Taken by Farah Sheikh');
  await expect(getButton(banner, 'Silence')).toBeHidden();
  await page.keyboard.press('c');
  await submitNote(page, 'Called her. She is safe.');

  await expect(banner).toBeHidden();
  await expect(contactPage.getByRole('alert')).toContainText('This SOS is closed');
  await expect(phone.getByRole('heading', { name: 'SOS closed' })).toBeVisible();
});

test('an SOS reaches a console whose socket is down', async ({ backend, openWebPage }) => {
  const { rider, ride } = await createStartedRide(backend);
  const page = await openConsole(openWebPage);
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.goto(`${backend.url}/admin/incidents`);
  await expect(page.getByRole('heading', { name: 'No open incidents' })).toBeVisible();

  await raiseSos(rider, ride);

  await expect(page).toHaveTitle('1 open SOS incident');
});

test('a reviewer learns that a colleague decided first', async ({ backend, openWebPage }) => {
  const { id: document } = await submitIdentity(await backend.createUser());
  const colleague = await backend.createReviewer();
  const page = await openConsole(openWebPage);
  await waitForDocument(page, 'ID');
  const rejection = { revision: document.revision, status: 'rejected', reason: 'Blurred.' };
  await requireSuccess(colleague.post(`/review/documents/${document.id}/decision`, rejection));

  await page.keyboard.press('a');

  await expect(page.getByRole('alert')).toContainText('Another reviewer has already decided');
  await expect(getButton(page, 'ID Rejected')).toHaveAttribute('aria-pressed', 'true');
});

test('a reviewer ends an overdue ride', async ({ backend, openWebPage }) => {
  const { driver, rider, booking } = await createStartedRide(backend);
  await pickUpRider(driver, booking);
  await backend.setClock('2027-01-11T12:00:00+05:30');
  const page = await openConsole(openWebPage);

  await page.keyboard.press('q');
  await getButton(page, 'End as completed').click();
  await expect(page.getByRole('dialog')).toContainText('the driver earns ₹80');
  await submitNote(page, 'The rider got home.');

  expect((await getBooking(rider, booking)).status).toBe('dropped');
});

test('a reviewer finds a driver by phone and suspends them', async ({ backend, openWebPage }) => {
  const { driver, rider, booking } = await createBookedRide(backend);
  const page = await openConsole(openWebPage);
  await page.keyboard.press('u');
  await page.getByRole('searchbox').fill(formatPhone(driver.user.phone));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Arjun Deshmukh' })).toBeVisible();

  await page.keyboard.press('s');
  await expect(page.getByRole('dialog')).toContainText('refunds ₹80');
  await submitNote(page, 'Drove without a licence.');

  await expect(getButton(page, 'Reinstate')).toBeVisible();
  expect((await getBooking(rider, booking)).refundedInr).toBe(80);
});

test('a user who is not a reviewer is told so', async ({ openWebPage }) => {
  const page = await openWebPage('/admin');

  await getButton(page, 'Test login: not a reviewer').click();

  await expect(page.getByRole('heading', { name: "You aren't a reviewer" })).toBeVisible();
  await getButton(page, 'Use another account').click();
  await expect(getButton(page, 'Test login: reviewer')).toBeVisible();
});
