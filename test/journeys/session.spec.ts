import { expect, test } from '@ekraah/test/browser/fixtures';

test('a session that the server revokes returns to Welcome', async ({ backend, openPhone }) => {
  const user = await backend.createUser();
  const phone = await openPhone(user);
  await expect(phone.getByRole('heading', { name: 'Meera' })).toBeVisible();

  await user.post('/auth/sign-out');

  await expect(phone.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
});

test('the app opens offline and recovers by itself', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  const offlineBanner = phone.getByRole('status').filter({ hasText: 'Offline' });
  await phone.waitForFunction(() => JSON.stringify(localStorage).includes('Meera Iyer'));

  await phone.setOffline(true);
  await phone.reload();
  await expect(phone.getByRole('heading', { name: 'Meera' })).toBeVisible();
  await expect(offlineBanner).toBeVisible();

  await phone.setOffline(false);
  await expect(offlineBanner).toBeHidden();
});
