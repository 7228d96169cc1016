import type { AppFeature } from '../../navigation';
import { PingSender } from './driver/position/PingSender';
import { LiveTripScreen } from './LiveTripScreen';

export const liveTripFeature: AppFeature = {
  screens: { LiveTrip: LiveTripScreen },
  Background: PingSender,
};
