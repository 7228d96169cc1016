import type { AppFeature } from '../../navigation';
import { EditRideScreen } from './EditRideScreen';
import { EditSeriesScreen } from './EditSeriesScreen';
import { OfferRideScreen } from './OfferRideScreen';
import { RidePublishedScreen } from './published/RidePublishedScreen';

export const offerRideFeature: AppFeature = {
  screens: {
    OfferRide: OfferRideScreen,
    EditRide: EditRideScreen,
    EditSeries: EditSeriesScreen,
    RidePublished: RidePublishedScreen,
  },
};
