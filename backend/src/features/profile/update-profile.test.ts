import { DEFAULT_PREFERENCES } from '@ekraah/core/entities';
import { startTestBackend } from '@ekraah/test/backend';
import { getDocumentStatuses } from '@ekraah/test/verification';
import { describe, expect, it } from 'vitest';

const backend = await startTestBackend();

describe('name', () => {
  it.each([
    ['  Meera \n Nair ', 'Meera Nair'],
    ['मीरा नायर', 'मीरा नायर'],
    ["K. D'Souza", "K. D'Souza"],
  ])('stores %j as %j', async (name, expected) => {
    const user = await backend.createUser();

    expect((await user.patch('/me', { name })).body.name).toBe(expected);
  });

  it.each([
    ['', 'required'],
    ['   ', 'required'],
    [null, 'required'],
    ['12345', 'invalid_name'],
    ['a'.repeat(81), 'too_long'],
  ])('rejects %j as %s', async (name, expected) => {
    const user = await backend.createUser();

    expect((await user.patch('/me', { name })).body.error.fields).toEqual({ name: expected });
  });
});

describe('emergency contact', () => {
  it('stores the number in E.164 form', async () => {
    const user = await backend.createUser();

    const response = await user.patch('/me', { emergencyPhone: '091234-56789' });

    expect(response.body.emergencyPhone).toBe('+919123456789');
  });

  it("refuses the user's own number", async () => {
    const rider = await backend.createUser();

    const response = await rider.patch('/me', { emergencyPhone: rider.user.phone.slice(3) });

    expect(response.body.error.fields).toEqual({ emergencyPhone: 'own_phone' });
  });

  it('requires a name with the first number', async () => {
    const user = await backend.signIn({ sub: 'without-contact' });

    const response = await user.patch('/me', { emergencyPhone: '9123456789' });

    expect(response.body.error.fields).toEqual({ emergencyName: 'required' });
  });

  it.each([null, ''])('cannot be cleared with %j', async (emergencyPhone) => {
    const user = await backend.createUser();

    expect((await user.patch('/me', { emergencyPhone })).status).toBe(422);
  });
});

describe('preferences', () => {
  it('keeps the preferences that a change omits', async () => {
    const user = await backend.createUser({ preferences: { pets: true } });

    const response = await user.patch('/me', { preferences: { chatty: 'quiet' } });

    expect(response.body.preferences).toEqual({
      ...DEFAULT_PREFERENCES,
      pets: true,
      chatty: 'quiet',
    });
  });

  it('refuses sameGenderOnly without a stated gender', async () => {
    const user = await backend.createUser();

    const response = await user.patch('/me', { preferences: { sameGenderOnly: true } });

    expect(response.body.error.fields).toEqual({ 'preferences.sameGenderOnly': 'gender_required' });
  });

  it('refuses to clear the gender while sameGenderOnly is set', async () => {
    const user = await backend.createUser({
      gender: 'female',
      preferences: { sameGenderOnly: true },
    });

    const response = await user.patch('/me', { gender: null });

    expect(response.body.error.fields).toEqual({ gender: 'gender_required' });
  });
});

describe('after approval', () => {
  it('sends the ID and the licence back to review when the name changes', async () => {
    const driver = await backend.createDriver();

    const response = await driver.patch('/me', { name: 'Arjun Patil' });

    expect(response.body).toMatchObject({ verification: 'pending', isDriver: false });
    expect(await getDocumentStatuses(driver)).toEqual({
      id: 'pending',
      selfie: 'approved',
      licence: 'pending',
      rc: 'approved',
    });
  });

  it('sends the ID back to review when the gender changes', async () => {
    const rider = await backend.createUser({ gender: 'male', verified: 'identity' });

    const response = await rider.patch('/me', { gender: 'female' });

    expect(response.body.verification).toBe('pending');
  });

  it('keeps the approval when the same name and gender are saved again', async () => {
    const driver = await backend.createDriver({ name: 'Arjun Deshmukh', gender: 'male' });

    const response = await driver.patch('/me', { name: ' Arjun  Deshmukh', gender: 'male' });

    expect(response.body).toMatchObject({ verification: 'approved', isDriver: true });
  });
});

it('ignores fields that a user may not set', async () => {
  const rider = await backend.createUser();

  const response = await rider.patch('/me', {
    isDriver: true,
    verification: 'approved',
    phone: '+919123456789',
  });

  expect(response.body).toEqual(rider.user);
});
