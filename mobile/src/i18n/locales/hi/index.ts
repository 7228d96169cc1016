import air from './air.json';
import booking from './booking.json';
import chat from './chat.json';
import common from './common.json';
import commutes from './commutes.json';
import findRide from './find-ride.json';
import home from './home.json';
import inbox from './inbox.json';
import liveTrip from './live-trip.json';
import offerRide from './offer-ride.json';
import onboarding from './onboarding.json';
import places from './places.json';
import privacy from './privacy.json';
import profile from './profile.json';
import ratings from './ratings.json';
import rideDetail from './ride-detail.json';
import safety from './safety.json';
import series from './series.json';
import trips from './trips.json';
import verification from './verification.json';
import wallet from './wallet.json';
import welcome from './welcome.json';
import { errorNamespaces } from './errors';

export const hi = {
  air,
  booking,
  chat,
  common,
  commutes,
  findRide,
  home,
  inbox,
  liveTrip,
  offerRide,
  onboarding,
  places,
  privacy,
  profile,
  ratings,
  rideDetail,
  safety,
  series,
  trips,
  verification,
  wallet,
  welcome,
  ...errorNamespaces,
};
