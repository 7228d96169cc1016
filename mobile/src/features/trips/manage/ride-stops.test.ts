import { listRideStops } from './ride-stops';

const ride = { origin: { label: 'Pune' }, destination: { label: 'Mumbai' }, distanceKm: 150 };

function createEntry(rider, pickupKm, dropKm, status = 'confirmed') {
  return { rider, booking: { status, pickupKm, dropKm } };
}

it('merges a drop and a pickup at the same point into one stop', () => {
  const entries = [createEntry('Meera', 0, 60), createEntry('Kabir', 60, 150)];

  expect(listRideStops({ ride, viaStops: [], entries })).toMatchObject([
    { km: 0, joiningRiders: ['Meera'], leavingRiders: [] },
    { km: 60, joiningRiders: ['Kabir'], leavingRiders: ['Meera'] },
    { km: 150, joiningRiders: [], leavingRiders: ['Kabir'] },
  ]);
});

it.each(['requested', 'cancelled'])('adds no stop for a booking that is %s', (status) => {
  const entries = [createEntry('Meera', 20, 60, status)];

  expect(listRideStops({ ride, viaStops: [], entries }).map(({ km }) => km)).toEqual([0, 150]);
});
