import { addMilliseconds, HOUR_MS } from '@ekraah/core/time';
import { selectHomeContent } from './home-content';

const toTimestamp = (dayAndTime) => `2027-01-${dayAndTime}:00+05:30`;
const NOW = new Date(toTimestamp('11T07:00'));

function buildDriverTrip(dayAndTime, status = 'scheduled') {
  const departAt = toTimestamp(dayAndTime);
  const arriveAt = addMilliseconds(new Date(departAt), HOUR_MS).toISOString();
  return { ride: { status, departAt, arriveAt } };
}

function buildRiderTrip(dayAndTime, id) {
  const { ride } = buildDriverTrip(dayAndTime);
  return {
    ride,
    booking: { id, status: 'confirmed', pickupAt: ride.departAt, dropAt: ride.arriveAt },
  };
}

function buildCommute(dayAndTime, bookingId = null) {
  return { commute: { toleranceMin: 15 }, at: toTimestamp(dayAndTime), bookingId, matches: [] };
}

describe('the featured trip', () => {
  it('is the soonest one, and is not listed again', () => {
    const trips = [buildDriverTrip('13T09:00'), buildDriverTrip('14T09:00')];

    expect(selectHomeContent(trips, null, NOW)).toMatchObject({
      featuredTrip: trips[0],
      isCommuteFeatured: false,
      otherTrips: [trips[1]],
    });
  });

  it('is a trip under way rather than an earlier one that has not started', () => {
    const trips = [buildDriverTrip('11T05:30'), buildDriverTrip('11T06:45', 'started')];

    expect(selectHomeContent(trips, null, NOW).featuredTrip).toBe(trips[1]);
  });

  it("is absent when an unbooked commute precedes another day's trip", () => {
    const content = selectHomeContent([buildDriverTrip('13T09:00')], buildCommute('11T09:00'), NOW);

    expect(content.featuredTrip).toBeUndefined();
  });

  it("is marked as the commute when it is the commute's booking", () => {
    const trips = [buildRiderTrip('11T09:40', 'booking-1')];

    expect(selectHomeContent(trips, buildCommute('11T09:00', 'booking-1'), NOW)).toMatchObject({
      isCommuteFeatured: true,
      unbookedCommute: undefined,
    });
  });
});

describe('an unbooked commute', () => {
  it('is shown beside a trip later today', () => {
    const trip = buildDriverTrip('11T18:00');
    const commute = buildCommute('11T09:00');

    expect(selectHomeContent([trip], commute, NOW)).toMatchObject({
      featuredTrip: trip,
      unbookedCommute: commute,
    });
  });

  it('is hidden when the user drives at that time', () => {
    const content = selectHomeContent([buildDriverTrip('11T08:30')], buildCommute('11T09:00'), NOW);

    expect(content.unbookedCommute).toBeUndefined();
  });

  it('is hidden once its tolerance has passed', () => {
    expect(selectHomeContent([], buildCommute('11T06:44'), NOW).unbookedCommute).toBeUndefined();
  });
});
