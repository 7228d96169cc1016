import type { AppFeature } from '../../navigation';
import { BookingDetailScreen } from './detail/BookingDetailScreen';
import { PaymentScreen } from './payment/PaymentScreen';

export const bookingFeature: AppFeature = {
  screens: { Payment: PaymentScreen, BookingDetail: BookingDetailScreen },
};
