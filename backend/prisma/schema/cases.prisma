enum ReviewCaseKind {
  dispute
  three_strikes
  overdue_ride
  /// A user asked for deletion while an incident or a dispute was open.
  deletion_flag

  @@map("review_case_kind")
}

model ReviewCase {
  id        String         @id @default(uuid(7)) @db.Uuid
  kind      ReviewCaseKind
  /// The rider of a dispute, the user who asked for deletion, or else the driver.
  userId    String         @map("user_id") @db.Uuid
  rideId    String?        @map("ride_id") @db.Uuid
  bookingId String?        @unique @map("booking_id") @db.Uuid
  openedAt  DateTime       @map("opened_at") @db.Timestamptz(3)
  /// An earning is held while the dispute on its booking has no `closedAt`.
  closedAt  DateTime?      @map("closed_at") @db.Timestamptz(3)

  user    User     @relation(fields: [userId], references: [id])
  ride    Ride?    @relation(fields: [rideId], references: [id])
  booking Booking? @relation(fields: [bookingId], references: [id])

  @@index([closedAt, openedAt, id])
  @@index([userId])
  @@index([rideId])
  @@map("review_cases")
}
