import type { NoticeKind } from '../entities';

export const NOTICE_STRINGS_EN = {
  unknownActor: 'A co-traveller',
  reason: 'Reason: {{reason}}',
  kinds: {
    seat_booked: { title: 'New booking', body: '{{name}} booked your ride.' },
    request_received: { title: 'New seat request', body: '{{name}} is waiting for your answer.' },
    request_withdrawn: { title: 'Request withdrawn', body: '{{name}} no longer needs a seat.' },
    request_missed: {
      title: 'Request timed out',
      body: '{{name}} got no answer in time, so the seat is free again.',
    },
    request_payment_failed: {
      title: 'Request cancelled',
      body: "{{name}}'s payment did not go through, so the seat is free again.",
    },
    booking_cancelled: {
      title: 'Booking cancelled',
      body: '{{name}} cancelled, so the seat is free again.',
    },
    ride_auto_cancelled: {
      title: 'Ride cancelled',
      body: 'Your ride was never started, so we cancelled it.',
    },
    overdue_ride_cancelled: {
      title: 'Ride cancelled',
      body: 'Your ride was never ended, so support cancelled it and refunded its riders.',
    },
    series_ride_skipped: {
      title: 'A repeat ride was skipped',
      body: 'It clashes with another of your trips.',
    },
    dispute_opened: {
      title: 'A trip is disputed',
      body: '{{name}} reported a problem. The earning is on hold until support decides.',
    },
    payout_sent: { title: 'Payout sent', body: '{{amount}} is on its way to your bank account.' },
    payout_account_needed: {
      title: 'Add your bank account',
      body: 'Your earnings are ready, and we need an account to send them to.',
    },
    booking_confirmed: { title: 'Your seat is booked', body: 'Your boarding code is ready.' },
    request_accepted: {
      title: 'Request accepted',
      body: '{{name}} accepted your request. Your seat is booked.',
    },
    request_declined: {
      title: 'Request declined',
      body: '{{name}} declined your request. You were not charged.',
    },
    request_expired: {
      title: 'Request declined',
      body: 'The driver did not answer in time. You were not charged.',
    },
    payment_failed: {
      title: 'Payment did not go through',
      body: 'The seat was released. Any money taken comes back in full.',
    },
    ride_cancelled: {
      title: 'Ride cancelled',
      body: 'This ride is cancelled. Anything you paid comes back in full.',
    },
    ride_started: { title: 'Your ride has started', body: '{{name}} is on the way.' },
    picked_up_without_code: {
      title: 'Picked up without your code',
      body: 'If you are not in the car, open the trip and report a problem.',
    },
    marked_no_show: {
      title: 'Marked as a no-show',
      body: 'Half your fare comes back. If you were there, open the trip and report a problem.',
    },
    refund_issued: { title: 'Refund sent', body: '{{amount}} is on its way back to you.' },
    commute_match: { title: 'A ride fits your commute', body: '{{name}} is going your way.' },
    search_match: { title: 'We found you a ride', body: '{{name}} is going your way.' },
    trip_completed: { title: 'Trip complete', body: 'Thanks for sharing the road. How was it?' },
    dispute_refunded: { title: 'Dispute settled', body: 'Support refunded the fare in full.' },
    dispute_dismissed: {
      title: 'Dispute settled',
      body: 'Support looked into it, and the fare stands.',
    },
    verification_approved: {
      title: 'Documents approved',
      body: 'Open Verification to see what you can do now.',
    },
    verification_rejected: {
      title: 'A document needs another try',
      body: 'We could not approve it.',
    },
    sos_taken: { title: 'Support is on it', body: 'Someone from support has taken your SOS.' },
    sos_handled: {
      title: 'SOS closed',
      body: 'Support has closed your SOS. Call 112 if you still need help.',
    },
    account_suspended: {
      title: 'Account suspended',
      body: 'You cannot book or offer rides for now.',
    },
    account_reinstated: { title: 'Account restored', body: 'You can book and offer rides again.' },
  } satisfies Record<NoticeKind, { title: string; body: string }>,
};
