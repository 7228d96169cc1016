import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AirParams } from './air';
import type { BookingParams } from './booking';
import type { ChatParams } from './chat';
import type { CommutesParams } from './commutes';
import type { FindRideParams } from './find-ride';
import type { InboxParams } from './inbox';
import type { LiveTripParams } from './live-trip';
import type { OfferRideParams } from './offer-ride';
import type { OnboardingParams } from './onboarding';
import type { PrivacyParams } from './privacy';
import type { ProfileParams } from './profile';
import type { RatingsParams } from './ratings';
import type { RideDetailParams } from './ride-detail';
import type { SafetyParams } from './safety';
import type { SeriesParams } from './series';
import type { TripsParams } from './trips';
import type { VerificationParams } from './verification';
import type { WalletParams } from './wallet';

export type TabParams = {
  Home: undefined;
  Trips: undefined;
  Wallet: undefined;
  Profile: undefined;
};

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AirParams &
  BookingParams &
  ChatParams &
  CommutesParams &
  FindRideParams &
  InboxParams &
  LiveTripParams &
  OfferRideParams &
  OnboardingParams &
  PrivacyParams &
  ProfileParams &
  RatingsParams &
  RideDetailParams &
  SafetyParams &
  SeriesParams &
  TripsParams &
  VerificationParams &
  WalletParams;
