const PROMPT_ROUTE_NAMES = ['Tabs', 'BookingDetail', 'ManageRide'];

/** The prompt waits while the user is in an SOS, another live trip, a payment or a form. */
export function canPromptOver(
  route: { name: string; params?: object } | undefined,
  rideId: string,
): boolean {
  if (!route) return true;
  if (route.name !== 'LiveTrip') return PROMPT_ROUTE_NAMES.includes(route.name);
  return route.params !== undefined && 'rideId' in route.params && route.params.rideId === rideId;
}
