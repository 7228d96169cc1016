import { createBookedRide, createOfferedRide } from '../support/booking-scenarios';
import { dropRider, pickUpRider, startRide } from '../support/bookings';
import { requestDeletion } from '../support/privacy';
import { publishSeries } from '../support/rides';
import { raiseSos } from '../support/safety';

/** A ride that can start, and can have an SOS, at the time at which each test starts. */
const IMMINENT_RIDE = { departAt: '2027-01-10T12:20:00+05:30' };

/** `createRow` creates one row that the sweep task `taskName` finds due at `dueAt`. */
export const SWEEP_SCENARIOS = [
  {
    taskName: 'expireDueClaims',
    dueAt: '2027-01-10T14:00:00+05:30',
    createRow: (backend) => createBookedRide(backend, { mode: 'approval' }),
  },
  {
    taskName: 'sendUnreadNoticesBySms',
    dueAt: '2027-01-10T12:05:00+05:30',
    createRow: (backend) => createBookedRide(backend, { mode: 'approval' }),
  },
  {
    taskName: 'cancelUnstartedRides',
    dueAt: '2027-01-10T20:00:00+05:30',
    createRow: (backend) => createBookedRide(backend),
  },
  {
    taskName: 'topUpDueSeries',
    dueAt: '2027-01-11T08:00:00+05:30',
    createRow: async (backend) => publishSeries(await backend.createDriver(), { weekdays: [1] }),
  },
  {
    taskName: 'escalateUntakenIncidents',
    dueAt: '2027-01-10T12:02:00+05:30',
    async createRow(backend) {
      const { driver, ride } = await createOfferedRide(backend, IMMINENT_RIDE);
      await raiseSos(driver, ride);
    },
  },
  {
    taskName: 'payOutDueEarnings',
    dueAt: '2027-01-18T00:00:00+05:30',
    async createRow(backend) {
      const { driver, ride, booking } = await createBookedRide(backend, IMMINENT_RIDE);
      await startRide(driver, ride);
      await pickUpRider(driver, booking);
      await dropRider(driver, booking);
    },
  },
  {
    taskName: 'purgeDueUsers',
    dueAt: '2027-02-08T00:00:00+05:30',
    createRow: async (backend) => requestDeletion((await createBookedRide(backend)).driver),
  },
];
