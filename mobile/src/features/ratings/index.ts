import type { AppFeature } from '../../navigation';
import { BlockedPeopleScreen } from './blocks/BlockedPeopleScreen';
import { RatingSheetHost } from './rate/RatingSheetHost';
import { RatingsScreen } from './reputation/RatingsScreen';

export { RateTripButton, RateTripCard } from './rate/RateTripEntries';
export { PersonLink } from './reputation/PersonLink';

export const ratingsFeature: AppFeature = {
  screens: { Ratings: RatingsScreen, BlockedPeople: BlockedPeopleScreen },
  Background: RatingSheetHost,
};
