import type { Feature } from '../lib/feature';
import { airFeature } from './air';
import { authFeature } from './auth';
import { healthFeature } from './health';
import { noticesFeature } from './notices';
import { publishingFeature } from './publishing';
import { ridesFeature } from './rides';
import { routingFeature } from './routing';
import { otpFeature } from './otp';
import { placesFeature } from './places';
import { profileFeature } from './profile';
import { smsFeature } from './sms';
import { usersFeature } from './users';
import { vehiclesFeature } from './vehicles';
import { verificationFeature } from './verification';

// prettier-ignore
export const features: Feature[] = [
  airFeature,
  authFeature,
  healthFeature,
  noticesFeature,
  publishingFeature,
  ridesFeature,
  routingFeature,
  otpFeature,
  placesFeature,
  profileFeature,
  smsFeature,
  usersFeature,
  vehiclesFeature,
  verificationFeature,
];
