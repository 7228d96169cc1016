import type { Prisma } from '../../../lib/database';
import { payOutAndDeleteBankAccount } from '../../payouts';
import { anonymizeAccount, anonymizeVehicles, banSuspendedPhone } from './account';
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
  Session: ({ db, userId }) => db.session.deleteMany({ where: { userId } }),
  OtpChallenge: ({ db, userId }) => db.otpChallenge.deleteMany({ where: { userId } }),
  ProfilePhoto: ({ db, userId }) => db.profilePhoto.deleteMany({ where: { userId } }),
  DocumentImage: ({ db, userId }) => db.documentImage.deleteMany({ where: { userId } }),
  VerificationDocument: ({ db, userId }) =>
    db.verificationDocument.deleteMany({ where: { userId } }),
  BankAccount: (scope) => payOutAndDeleteBankAccount(scope, scope.userId),
  EcoMonth: ({ db, userId }) => db.ecoMonth.deleteMany({ where: { userId } }),
  SavedPlace: ({ db, userId }) => db.savedPlace.deleteMany({ where: { userId } }),
  SavedSearch: ({ db, userId }) => db.savedSearch.deleteMany({ where: { userId } }),
  Block: ({ db, userId }) =>
    db.block.deleteMany({ where: { OR: [{ blockerId: userId }, { blockedId: userId }] } }),

  Message: ({ db, userId }) => db.message.deleteMany({ where: { senderId: userId } }),
  ChatReadMarker: ({ db, userId }) => db.chatReadMarker.deleteMany({ where: { userId } }),
  Notice: eraseNotices,
  SmsMessage: eraseSms,
  TripLink: ({ db, userId }) => db.tripLink.deleteMany({ where: { userId } }),
  SosEvent: eraseIncidents,
  SosPress: { cascadesFrom: 'SosEvent' },
  ReviewCase: eraseCases,
  Rating: anonymizeRatings,
  RatingPrompt: ({ db, userId }) => db.ratingPrompt.deleteMany({ where: { userId } }),

  // Bookings are compared with their ride's places, and locks copy from their bookings.
  Booking: anonymizeBookings,
  SeatClaim: ({ db, userId }) => db.seatClaim.deleteMany({ where: { lock: { riderId: userId } } }),
  SeatLock: anonymizeSeatLocks,
  Ride: anonymizeRides,
  RideOutline: ({ db, userId }) =>
    db.rideOutline.deleteMany({ where: { ride: { driverId: userId } } }),
  RideSeries: ({ db, userId }) => db.rideSeries.deleteMany({ where: { driverId: userId } }),
  PublishReceipt: ({ db, userId }) => db.publishReceipt.deleteMany({ where: { driverId: userId } }),
  CarPosition: ({ db, userId }) =>
    db.carPosition.deleteMany({ where: { ride: { driverId: userId } } }),
  LocationPing: { cascadesFrom: 'CarPosition' },
  Strike: ({ db, userId }) => db.strike.deleteMany({ where: { driverId: userId } }),

  Vehicle: anonymizeVehicles,
  BannedPhone: banSuspendedPhone,
  User: anonymizeAccount,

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
