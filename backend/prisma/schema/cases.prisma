enum ReviewCaseKind {
  dispute
  three_strikes
  overdue_ride
  /// A user asked for deletion with an open incident or dispute, or with earnings and no bank account.
  deletion_flag

  @@map("review_case_kind")
}

enum DisputeReason {
  car_never_came
  not_picked_up
  other

  @@map("dispute_reason")
}

enum ReviewCaseOutcome {
  booking_refunded
  driver_suspended
  ride_completed
  ride_cancelled
  /// Closed with no change. A disputed earning stands.
  dismissed

  @@map("review_case_outcome")
}

model ReviewCase {
  id            String             @id @default(uuid(7)) @db.Uuid
  kind          ReviewCaseKind
  /// The rider of a dispute, the user who asked for deletion, or else the driver.
  userId        String             @map("user_id") @db.Uuid
  rideId        String?            @map("ride_id") @db.Uuid
  bookingId     String?            @unique @map("booking_id") @db.Uuid
  /// The disputed booking's driver, so that their disputes are found without reading their trips.
  driverId      String?            @map("driver_id") @db.Uuid
  disputeReason DisputeReason?     @map("dispute_reason")
  /// The rider's own words in a dispute.
  description   String?
  openedAt      DateTime           @map("opened_at") @db.Timestamptz(3)
  /// An earning is held while the dispute on its booking has no `closedAt`.
  closedAt      DateTime?          @map("closed_at") @db.Timestamptz(3)
  outcome       ReviewCaseOutcome?
  reviewerId    String?            @map("reviewer_id") @db.Uuid
  /// The reviewer's note, which only reviewers see.
  note          String?

  user     User     @relation(fields: [userId], references: [id])
  ride     Ride?    @relation(fields: [rideId], references: [id])
  booking  Booking? @relation(fields: [bookingId], references: [id])
  reviewer User?    @relation("caseReviewer", fields: [reviewerId], references: [id])

  @@index([closedAt, openedAt, id])
  @@index([userId])
  @@index([driverId])
  @@index([rideId])
  @@map("review_cases")
}

enum AuditAction {
  document_viewed
  document_approved
  document_rejected
  user_suspended
  user_reinstated
  booking_refunded
  ride_completed
  ride_cancelled
  case_dismissed
  sos_taken
  sos_closed

  @@map("audit_action")
}

/// Holds no free text, so a purge has nothing to remove from it.
/// Append-only: a trigger in the migrations refuses UPDATE, DELETE and TRUNCATE.
model AuditEntry {
  id           String        @id @default(uuid(7)) @db.Uuid
  reviewerId   String        @map("reviewer_id") @db.Uuid
  action       AuditAction
  /// The user whom the action concerns.
  userId       String        @map("user_id") @db.Uuid
  /// This id and the two below have no foreign key, since an entry outlives what they name.
  documentId   String?       @map("document_id") @db.Uuid
  documentType DocumentType? @map("document_type")
  /// The side of the document that was viewed: 0 is the front.
  sideIndex    Int?          @map("side_index")
  caseId       String?       @map("case_id") @db.Uuid
  incidentId   String?       @map("incident_id") @db.Uuid
  at           DateTime      @db.Timestamptz(3)

  reviewer User @relation("auditReviewer", fields: [reviewerId], references: [id])
  user     User @relation("auditSubject", fields: [userId], references: [id])

  @@index([at, id])
  @@index([userId, at, id])
  @@map("audit_entries")
}
