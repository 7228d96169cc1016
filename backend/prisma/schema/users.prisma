enum Gender {
  female
  male
  other

  @@map("gender")
}

enum Language {
  en
  hi

  @@map("language")
}

enum VerificationStatus {
  none
  pending
  approved
  rejected

  @@map("verification_status")
}

model User {
  id                  String             @id @default(uuid(7)) @db.Uuid
  /// Google's subject identifier. Null once the account is purged.
  authId              String?            @unique @map("auth_id")
  email               String?
  name                String
  /// Set only after its OTP is verified.
  phone               String?            @unique
  gender              Gender?
  photoId             String?            @map("photo_id") @db.Uuid
  emergencyName       String?            @map("emergency_name")
  emergencyPhone      String?            @map("emergency_phone")
  /// [Preferences]
  preferences         Json
  language            Language           @default(en)
  /// The review state of the ID and the selfie together.
  verification        VerificationStatus @default(none)
  /// Identity, licence and at least one vehicle's registration are approved.
  isDriver            Boolean            @default(false) @map("is_driver")
  ratingAvg           Float              @default(0) @map("rating_avg")
  ratingCount         Int                @default(0) @map("rating_count")
  tripCount           Int                @default(0) @map("trip_count")
  co2SavedKg          Float              @default(0) @map("co2_saved_kg")
  fuelSavedLitres     Float              @default(0) @map("fuel_saved_litres")
  createdAt           DateTime           @map("created_at") @db.Timestamptz(3)
  suspendedAt         DateTime?          @map("suspended_at") @db.Timestamptz(3)
  /// The reviewer's note on the current suspension, which only reviewers see.
  suspensionNote      String?            @map("suspension_note")
  deletionRequestedAt DateTime?          @map("deletion_requested_at") @db.Timestamptz(3)
  purgedAt            DateTime?          @map("purged_at") @db.Timestamptz(3)
  /// When the user's oldest pending document was submitted. Null while none is pending.
  reviewQueuedAt      DateTime?          @map("review_queued_at") @db.Timestamptz(3)

  otpChallenges   OtpChallenge[]
  profilePhoto    ProfilePhoto?
  documents       VerificationDocument[]
  documentImages  DocumentImage[]
  sessions        Session[]
  vehicles        Vehicle[]
  savedPlaces     SavedPlace[]
  ecoMonths       EcoMonth[]
  rides           Ride[]
  series          RideSeries[]
  seatLocks       SeatLock[]
  seatClaims      SeatClaim[]
  bookings        Booking[]
  strikes         Strike[]
  ledgerEntries   LedgerEntry[]
  payouts         Payout[]
  bankAccount     BankAccount?
  notices         Notice[]               @relation("recipient")
  causedNotices   Notice[]               @relation("actor")
  blocksMade      Block[]                @relation("blocker")
  blocksReceived  Block[]                @relation("blocked")
  reviewCases     ReviewCase[]
  decidedCases    ReviewCase[]           @relation("caseReviewer")
  auditEntries    AuditEntry[]           @relation("auditSubject")
  auditedActions  AuditEntry[]           @relation("auditReviewer")
  sosEvents       SosEvent[]             @relation("sender")
  takenSosEvents  SosEvent[]             @relation("responder")
  tripLinks       TripLink[]
  messages        Message[]
  savedSearches   SavedSearch[]
  ratingsGiven    Rating[]               @relation("ratingAuthor")
  ratingsReceived Rating[]               @relation("ratingSubject")

  @@index([reviewQueuedAt, id])
  @@index([email])
  @@index([purgedAt, deletionRequestedAt])
  @@index([name(ops: raw("gin_trgm_ops"))], type: Gin)
  @@map("users")
}
