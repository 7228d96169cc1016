import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from './params';

export function createLinking(prefixes: string[]): LinkingOptions<StackParams> {
  return {
    prefixes,
    // Query values would arrive as strings in params that screens read as points and numbers.
    filter: (url) => !url.includes('?'),
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: { Home: 'home', Trips: 'trips', Wallet: 'wallet', Profile: 'profile' } },
        FindRide: 'find',
        RideDetail: 'rides/:rideId',
        ManageRide: 'rides/:rideId/manage',
        LiveTrip: 'rides/:rideId/live',
        Chat: 'rides/:rideId/chat',
        BookingDetail: 'bookings/:bookingId',
        Inbox: 'inbox',
        Commutes: 'commutes',
        Verification: 'verification',
      },
    },
  };
}
