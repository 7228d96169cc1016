export type BookingParams = {
  Payment: { lockId: string };
  BookingDetail: { bookingId: string };
};
