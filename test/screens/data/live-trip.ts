import { requireSuccess } from '../../support/api-client';
import { bookSeats, pickUpRider, postBookingAction, startRide } from '../../support/bookings';
import { getPointAtKm } from '../../support/rides';
import { getContactLinkToken, raiseSos } from '../../support/safety';
import { sendPing } from '../../support/tracking';
import { getTimestamp, SCENE_TIME, TODAY } from './seeder';

const CAR_KM = 2.5;

/** A started ride with a rider in each state. It leaves the clock at `SCENE_TIME`. */
export async function seedLiveTrip(seeder) {
  const { backend } = seeder;
  const driver = await seeder.createDriver({ seatCount: 7 });
  const ride = await seeder.offerRide(driver, getTimestamp(TODAY, '08:20'), { seatsOffered: 5 });

  async function addRider(seatNo, segment = {}) {
    const user = await seeder.createRider();
    return { user, booking: await bookSeats(user, ride, { seatNos: [seatNo], ...segment }) };
  }
  const waiting = await addRider(1, seeder.commute);
  const aboard = await addRider(2);
  const sosSender = await addRider(3);
  const noShow = await addRider(4);
  // This rider is late, so the driver may mark a no-show.
  await addRider(5);

  await backend.setClock(ride.departAt);
  await startRide(driver, ride);
  await pickUpRider(driver, aboard.booking);
  await pickUpRider(driver, sosSender.booking);
  await backend.setClock(SCENE_TIME);
  await requireSuccess(postBookingAction(driver, noShow.booking, 'no-show'));
  const socket = await driver.connectSocket();
  await sendPing(socket, ride, CAR_KM);
  socket.close();

  const carPosition = getPointAtKm(ride, CAR_KM);
  await requireSuccess(aboard.user.post(`/rides/${ride.id}/share`));
  await raiseSos(sosSender.user, ride, carPosition);
  return {
    driver,
    ride,
    carPosition,
    waiting,
    aboard,
    sosSender,
    noShow,
    shareToken: await getContactLinkToken(backend, aboard.user),
    sosToken: await getContactLinkToken(backend, sosSender.user),
  };
}
