import type { AppFeature } from '../../navigation';
import { FindRideScreen } from './FindRideScreen';

export const findRideFeature: AppFeature = { screens: { FindRide: FindRideScreen } };
