import { DAY_MS } from '@ekraah/core/time';
import { startTestBackend } from '@ekraah/test/backend';
import { publishRide } from '@ekraah/test/rides';
import { addVehicle, getDocumentStatuses, VEHICLE_INPUT } from '@ekraah/test/verification';
import { describe, expect, it } from 'vitest';

const backend = await startTestBackend();

describe('POST /vehicles', () => {
  it('adds an unverified vehicle with its plate in display form', async () => {
    const owner = await backend.createUser();

    await addVehicle(owner, { plate: 'ka01ab1234' });

    expect((await owner.get('/me/vehicles')).body.items).toMatchObject([
      { plate: 'KA 01 AB 1234', verification: 'none' },
    ]);
  });

  it.each([
    ['plate', 'ABC', 'invalid_plate'],
    ['make', ' ', 'required'],
    ['seatCount', 8, 'too_big'],
    ['fuelType', 'steam', 'invalid'],
    ['kmPerLitre', 0, 'too_small'],
  ])('rejects a %s of %j', async (field, value, expected) => {
    const owner = await backend.createUser();

    const response = await owner.post('/vehicles', { ...VEHICLE_INPUT, [field]: value });

    expect(response.body.error.fields).toEqual({ [field]: expected });
  });

  it('adds one vehicle when the same request is sent twice', async () => {
    const owner = await backend.createUser();

    await Promise.all([1, 2].map(() => owner.post('/vehicles', VEHICLE_INPUT)));

    expect((await owner.get('/me/vehicles')).body.items).toHaveLength(1);
  });

  it('refuses a sixth vehicle', async () => {
    const owner = await backend.createUser();
    await Promise.all(
      [1, 2, 3, 4, 5].map((index) => addVehicle(owner, { plate: `MH12A${index}` })),
    );

    const response = await owner.post('/vehicles', VEHICLE_INPUT);

    expect(response.body.error.code).toBe('vehicle_limit_reached');
  });
});

describe('PATCH /vehicles/:id', () => {
  it('sends the registration back to review when the plate changes', async () => {
    const driver = await backend.createDriver();

    const response = await driver.patch(`/vehicles/${driver.vehicleId}`, { plate: '22BH1234AA' });

    expect(response.body.verification).toBe('pending');
    expect((await driver.get('/me')).body.isDriver).toBe(false);
  });

  it('keeps the approval when only kmPerLitre differs', async () => {
    const driver = await backend.createDriver();
    await publishRide(driver);
    const [vehicle] = (await driver.get('/me/vehicles')).body.items;

    const response = await driver.patch(`/vehicles/${vehicle.id}`, {
      ...vehicle,
      kmPerLitre: 12.5,
    });

    expect(response.body).toMatchObject({ kmPerLitre: 12.5, verification: 'approved' });
  });

  it('refuses to change a vehicle that has an upcoming ride', async () => {
    const driver = await backend.createDriver();
    await publishRide(driver);

    const response = await driver.patch(`/vehicles/${driver.vehicleId}`, { seatCount: 2 });

    expect(response.body.error.code).toBe('vehicle_in_use');
  });

  it('keeps the plate that past rides were driven with', async () => {
    const driver = await backend.createDriver();
    await publishRide(driver);
    await backend.advanceClock(DAY_MS);

    const response = await driver.patch(`/vehicles/${driver.vehicleId}`, { plate: '22BH1234AA' });

    expect(response.body.error.fields).toEqual({ plate: 'plate_locked' });
  });

  it('refuses anyone but the owner', async () => {
    const [driver, stranger] = await Promise.all([backend.createDriver(), backend.createUser()]);

    const response = await stranger.patch(`/vehicles/${driver.vehicleId}`, { colour: 'Blue' });

    expect(response.status).toBe(403);
  });
});

describe('DELETE /vehicles/:id', () => {
  it('removes the vehicle with its registration', async () => {
    const driver = await backend.createDriver();

    await driver.delete(`/vehicles/${driver.vehicleId}`);

    expect((await driver.get('/me/vehicles')).body.items).toEqual([]);
    expect(await getDocumentStatuses(driver)).not.toHaveProperty('rc');
  });

  it('ends the driver status with the last approved vehicle', async () => {
    const driver = await backend.createDriver();
    await addVehicle(driver);

    await driver.delete(`/vehicles/${driver.vehicleId}`);

    expect((await driver.get('/me')).body).toMatchObject({
      isDriver: false,
      verification: 'approved',
    });
  });

  it('refuses a vehicle that has an upcoming ride', async () => {
    const driver = await backend.createDriver();
    await publishRide(driver);

    expect((await driver.delete(`/vehicles/${driver.vehicleId}`)).status).toBe(409);
  });

  it('succeeds when repeated', async () => {
    const driver = await backend.createDriver();
    await driver.delete(`/vehicles/${driver.vehicleId}`);

    expect((await driver.delete(`/vehicles/${driver.vehicleId}`)).status).toBe(200);
  });
});
