export { requestPosition, type LocationFailure } from './locate-user';
export { toNamedPoint, type PickedPlace } from './picked-place';
export { PlaceField } from './PlaceField';
export { PlacePicker } from './PlacePicker';
export { PlaceRow } from './PlaceRow';
export { useAddSavedPlace, useKnownPosition, useNearestPlace, useSavedPlaces } from './queries';
export { SavedPlaceList } from './SavedPlaceList';
