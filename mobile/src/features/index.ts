import type { AppFeature } from '../navigation';
import { airFeature } from './air';
import { bookingFeature } from './booking';
import { chatFeature } from './chat';
import { commutesFeature } from './commutes';
import { findRideFeature } from './find-ride';
import { homeFeature } from './home';
import { inboxFeature } from './inbox';
import { liveTripFeature } from './live-trip';
import { offerRideFeature } from './offer-ride';
import { onboardingFeature } from './onboarding';
import { privacyFeature } from './privacy';
import { profileFeature } from './profile';
import { ratingsFeature } from './ratings';
import { rideDetailFeature } from './ride-detail';
import { safetyFeature } from './safety';
import { seriesFeature } from './series';
import { tripsFeature } from './trips';
import { verificationFeature } from './verification';
import { walletFeature } from './wallet';

export const FEATURES: AppFeature[] = [
  airFeature,
  bookingFeature,
  chatFeature,
  commutesFeature,
  findRideFeature,
  homeFeature,
  inboxFeature,
  liveTripFeature,
  offerRideFeature,
  onboardingFeature,
  privacyFeature,
  profileFeature,
  ratingsFeature,
  rideDetailFeature,
  safetyFeature,
  seriesFeature,
  tripsFeature,
  verificationFeature,
  walletFeature,
];
