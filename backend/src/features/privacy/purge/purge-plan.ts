import type { Prisma } from '../../../lib/database';
import { payOutAndDeleteBankAccounts } from '../../payouts';
import { anonymizeAccounts, anonymizeVehicles, banSuspendedPhones } from './account';
import type { PurgeScope } from './purge-scope';
import { anonymizeRatings, eraseCases, eraseIncidents, eraseNotices, eraseSms } from './texts';
import { anonymizeBookings, anonymizeRides, anonymizeSeatLocks } from './trips';

type PurgeRule =
  | ((scope: PurgeScope) => Promise<unknown>)
  | { cascadesFrom: Prisma.ModelName }
  | 'paymentRecord'
  | 'noPersonalData';

/**
 * What a purge does to each table, in the order in which it runs. The type has a key for every
 * model, so a new table does not compile until it is classified here.
 */
export const PURGE_PLAN: Record<Prisma.ModelName, PurgeRule> = {
  Session: ({ db, anyUser }) => db.session.deleteMany({ where: { userId: anyUser } }),
  OtpChallenge: ({ db, anyUser }) => db.otpChallenge.deleteMany({ where: { userId: anyUser } }),
  ProfilePhoto: ({ db, anyUser }) => db.profilePhoto.deleteMany({ where: { userId: anyUser } }),
  DocumentImage: ({ db, anyUser }) => db.documentImage.deleteMany({ where: { userId: anyUser } }),
  VerificationDocument: ({ db, anyUser }) =>
    db.verificationDocument.deleteMany({ where: { userId: anyUser } }),
  BankAccount: (scope) => payOutAndDeleteBankAccounts(scope, scope.userIds),
  EcoMonth: ({ db, anyUser }) => db.ecoMonth.deleteMany({ where: { userId: anyUser } }),
  SavedPlace: ({ db, anyUser }) => db.savedPlace.deleteMany({ where: { userId: anyUser } }),
  SavedSearch: ({ db, anyUser }) => db.savedSearch.deleteMany({ where: { userId: anyUser } }),
  Block: ({ db, anyUser }) =>
    db.block.deleteMany({ where: { OR: [{ blockerId: anyUser }, { blockedId: anyUser }] } }),

  Message: ({ db, anyUser }) => db.message.deleteMany({ where: { senderId: anyUser } }),
  ChatReadMarker: ({ db, anyUser }) => db.chatReadMarker.deleteMany({ where: { userId: anyUser } }),
  SmsMessage: eraseSms,
  TripLink: ({ db, anyUser }) => db.tripLink.deleteMany({ where: { userId: anyUser } }),
  SosEvent: eraseIncidents,
  SosPress: { cascadesFrom: 'SosEvent' },
  ReviewCase: eraseCases,
  Rating: anonymizeRatings,
  RatingPrompt: ({ db, anyUser }) => db.ratingPrompt.deleteMany({ where: { userId: anyUser } }),

  // Bookings are compared with their ride's places, and locks copy from their bookings.
  Booking: anonymizeBookings,
  SeatClaim: ({ db, anyUser }) =>
    db.seatClaim.deleteMany({ where: { lock: { riderId: anyUser } } }),
  SeatLock: anonymizeSeatLocks,
  Ride: anonymizeRides,
  RideOutline: ({ db, anyUser }) =>
    db.rideOutline.deleteMany({ where: { ride: { driverId: anyUser } } }),
  RideSeries: ({ db, anyUser }) => db.rideSeries.deleteMany({ where: { driverId: anyUser } }),
  PublishReceipt: ({ db, anyUser }) =>
    db.publishReceipt.deleteMany({ where: { driverId: anyUser } }),
  CarPosition: ({ db, anyUser }) =>
    db.carPosition.deleteMany({ where: { ride: { driverId: anyUser } } }),
  LocationPing: { cascadesFrom: 'CarPosition' },
  Strike: ({ db, anyUser }) => db.strike.deleteMany({ where: { driverId: anyUser } }),

  Vehicle: anonymizeVehicles,
  BannedPhone: banSuspendedPhones,
  User: anonymizeAccounts,
  // A job can add a notice until the account is anonymised. From then on, a trigger skips it.
  Notice: eraseNotices,

  Payment: 'paymentRecord',
  LedgerEntry: 'paymentRecord',
  UnpaidEarning: 'paymentRecord',
  Payout: 'paymentRecord',

  AuditEntry: 'noPersonalData',
  ChatThread: 'noPersonalData',
  // The Socket.IO adapter deletes each row within a minute.
  SocketAttachment: 'noPersonalData',
  AirReading: 'noPersonalData',
  MapRegion: 'noPersonalData',
  MapRegionChunk: 'noPersonalData',
  PlaceImport: 'noPersonalData',
  ImportedPlace: 'noPersonalData',
};
