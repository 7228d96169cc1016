/// A link that shows one person's trip without an account.
model TripLink {
  id         String    @id @db.Uuid
  tokenHash  String    @unique @map("token_hash")
  rideId     String    @map("ride_id") @db.Uuid
  userId     String    @map("user_id") @db.Uuid
  /// Null for the driver.
  bookingId  String?   @map("booking_id") @db.Uuid
  /// Null for a link made by Share trip.
  sosEventId String?   @unique @map("sos_event_id") @db.Uuid
  /// The SMS that carried a link made by Share trip.
  smsId      String?   @map("sms_id") @db.Uuid
  createdAt  DateTime  @map("created_at") @db.Timestamptz(3)
  revokedAt  DateTime? @map("revoked_at") @db.Timestamptz(3)

  ride     Ride      @relation(fields: [rideId], references: [id], onDelete: Cascade)
  user     User      @relation(fields: [userId], references: [id])
  sosEvent SosEvent? @relation(fields: [sosEventId], references: [id], onDelete: Cascade)

  @@index([rideId])
  @@index([userId])
  @@map("trip_links")
}
