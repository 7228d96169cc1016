import { bookingEndpoints } from '@ekraah/core/api/bookings';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderApp } from '../../test/render-app';
import { replayResponses } from '../../test/replay-responses';
import fixtures from '../../test/screen-fixtures.json';
import { getQueryKey, queryClient } from '../services';

const OTHER_BOOKING_ID = '0199c5a0-0000-7000-8000-0000000000bb';

/** Opens the recorded booking. A copy is cached as `OTHER_BOOKING_ID`, so it opens with no skeleton. */
function renderBookingDetail() {
  const { userId, route } = fixtures.screens.BookingDetail;
  const booking = fixtures.responsesByUserId[userId][`GET /bookings/${route.params.bookingId}`];
  const otherBooking = { ...booking, id: OTHER_BOOKING_ID };
  const otherQueryKey = getQueryKey(bookingEndpoints.getBooking, {
    params: { id: OTHER_BOOKING_ID },
  });
  queryClient.setQueryData(otherQueryKey, otherBooking);
  replayResponses(userId, { [`GET /bookings/${OTHER_BOOKING_ID}`]: otherBooking });
  renderApp({ initialNavigationState: { routes: [route] } });
}

async function openLink(url) {
  const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(async () => handleUrl({ url }));
}

it('closes the cancel sheet when a link opens another booking', async () => {
  renderBookingDetail();
  fireEvent.press(await screen.findByRole('button', { name: 'Cancel booking' }));
  await screen.findByText('Cancel this booking?');

  await openLink(`ekraah://bookings/${OTHER_BOOKING_ID}`);

  await screen.findByText('Your seat is booked');
  expect(screen.queryByText('Cancel this booking?')).not.toBeOnTheScreen();
});
