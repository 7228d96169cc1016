import type { Feature } from '../lib/feature';
import { airFeature } from './air';
import { authFeature } from './auth';
import { blocksFeature } from './blocks';
import { bookingsFeature } from './bookings';
import { chatFeature } from './chat';
import { commutesFeature } from './commutes';
import { disputesFeature } from './disputes';
import { healthFeature } from './health';
import { jobRecoveryFeature } from './job-recovery';
import { mapTilesFeature } from './map-tiles';
import { noticesFeature } from './notices';
import { otpFeature } from './otp';
import { payoutsFeature } from './payouts';
import { placesFeature } from './places';
import { privacyFeature } from './privacy';
import { profileFeature } from './profile';
import { publishingFeature } from './publishing';
import { ratingsFeature } from './ratings';
import { reviewFeature } from './review';
import { rideLifecycleFeature } from './ride-lifecycle';
import { rideDetailFeature } from './ride-detail';
import { ridesFeature } from './rides';
import { routingFeature } from './routing';
import { safetyFeature } from './safety';
import { savedPlacesFeature } from './saved-places';
import { seatLocksFeature } from './seat-locks';
import { searchFeature } from './search';
import { seriesFeature } from './series';
import { smsFeature } from './sms';
import { supportFeature } from './support';
import { tripSharingFeature } from './trip-sharing';
import { trackingFeature } from './tracking';
import { tripsFeature } from './trips';
import { usersFeature } from './users';
import { vehiclesFeature } from './vehicles';
import { verificationFeature } from './verification';
import { walletFeature } from './wallet';

// prettier-ignore
export const features: Feature[] = [
  airFeature,
  authFeature,
  blocksFeature,
  bookingsFeature,
  chatFeature,
  commutesFeature,
  disputesFeature,
  healthFeature,
  jobRecoveryFeature,
  mapTilesFeature,
  noticesFeature,
  otpFeature,
  payoutsFeature,
  placesFeature,
  privacyFeature,
  profileFeature,
  publishingFeature,
  ratingsFeature,
  reviewFeature,
  rideLifecycleFeature,
  rideDetailFeature,
  ridesFeature,
  routingFeature,
  safetyFeature,
  savedPlacesFeature,
  seatLocksFeature,
  searchFeature,
  seriesFeature,
  smsFeature,
  supportFeature,
  tripSharingFeature,
  trackingFeature,
  tripsFeature,
  usersFeature,
  vehiclesFeature,
  verificationFeature,
  walletFeature,
];
