import { createStore } from 'zustand';

/** The ride whose rating sheet the user opened. */
export const ratingSheetStore = createStore<{ rideId: string | null }>(() => ({ rideId: null }));

export function openRatingSheet(rideId: string): void {
  ratingSheetStore.setState({ rideId });
}

export function closeRatingSheet(): void {
  ratingSheetStore.setState({ rideId: null });
}
