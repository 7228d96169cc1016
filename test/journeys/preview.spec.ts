import { expect, test } from '@ekraah/test/browser/fixtures';

const getPhoneFrame = (workbench, number) => workbench.getByTitle(`Phone ${number}`).contentFrame();

async function signIn(phone, name) {
  await phone.getByRole('button', { name: 'Continue with Google' }).click();
  await phone.getByRole('button', { name }).click();
}

test('two phones keep separate test logins', async ({ workbench }) => {
  const [firstPhone, secondPhone] = [1, 2].map((number) => getPhoneFrame(workbench, number));
  await signIn(firstPhone, 'Meera Iyer');
  await expect(firstPhone.getByRole('heading', { name: 'Meera' })).toBeVisible();

  await workbench.getByRole('switch', { name: 'Second phone' }).check();
  await signIn(secondPhone, 'Arjun Deshmukh');
  await expect(secondPhone.getByRole('heading', { name: 'Arjun' })).toBeVisible();
  await workbench.reload();

  await expect(firstPhone.getByRole('heading', { name: 'Meera' })).toBeVisible();
});

test('the dev panel controls the stand-ins from a drawer in a phone-sized window', async ({
  backend,
  workbench,
}) => {
  await workbench.setViewportSize({ width: 390, height: 844 });
  await workbench.getByRole('button', { name: 'Open dev panel' }).click();

  await workbench.getByRole('button', { name: '+2 h' }).click();
  await workbench.getByRole('button', { name: 'Fails' }).click();
  const newUser = await backend.signIn({ sub: 'new-user' });
  await newUser.post('/auth/otp', { phone: '98765 43210' });

  await expect(workbench.getByRole('region', { name: 'Clock' })).toContainText(
    'Sun 10 Jan, 2:00 PM',
  );
  await expect(workbench.getByRole('button', { name: 'Fails', pressed: true })).toBeVisible();
  await expect(workbench.getByRole('region', { name: 'SMS outbox' })).toContainText(
    'To +919876543210',
  );
});

test('a phone that restarted offline reaches the backend again', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.setOffline(true);
  await phone.reload();
  await phone.setOffline(false);

  await signIn(phone, 'Kabir Shah');

  await expect(phone.getByRole('heading', { name: 'Kabir' })).toBeVisible();
});

test('a phone-sized window shows a new SMS without the drawer', async ({ backend, workbench }) => {
  const newUser = await backend.signIn({ sub: 'new-user' });
  await workbench.setViewportSize({ width: 390, height: 844 });
  await workbench.waitForResponse('**/dev/sms');

  await newUser.post('/auth/otp', { phone: '98765 43210' });

  await expect(workbench.getByRole('status', { name: 'New SMS' })).toContainText(
    'is your Ekraah code',
  );
});

test('the phones take no input while sample data is added', async ({ workbench }) => {
  const heldRoutes = [];
  await workbench.route('**/dev/sample-data', (route) => heldRoutes.push(route));

  await workbench.getByRole('button', { name: 'Add sample data' }).click();

  await expect(workbench.locator('main')).toHaveJSProperty('inert', true);
  await expect.poll(() => heldRoutes.length).toBe(1);
  await heldRoutes[0].fulfill({ status: 204 });
  await expect(workbench.locator('main')).toHaveJSProperty('inert', false);
});
