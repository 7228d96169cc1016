export { toNamedPoint, type PickedPlace } from './picked-place';
export { PlaceField } from './PlaceField';
export { PlacePicker } from './PlacePicker';
export { PlaceRow } from './PlaceRow';
export { useKnownPosition, useNearestPlace } from './queries';
export { SavedPlaceList } from './SavedPlaceList';
