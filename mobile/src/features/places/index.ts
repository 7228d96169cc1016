export type { PickedPlace } from './picked-place';
export { PlaceField } from './PlaceField';
export { PlacePicker } from './PlacePicker';
export { useKnownPosition } from './queries';
export { SavedPlaceList } from './SavedPlaceList';
