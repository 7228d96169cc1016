/// The search index's entry for a scheduled or started ride. A trigger on `rides` maintains it.
model RideOutline {
  rideId        String              @id @map("ride_id") @db.Uuid
  durationClass Int                 @map("duration_class") @db.SmallInt
  departAt      DateTime            @map("depart_at") @db.Timestamptz(3)
  /// The transaction that last changed the ride's route, time or preferences.
  changedXid    Unsupported("xid8") @map("changed_xid")
  /// True, with no `outline`, from each change until the sweep stores one.
  needsEncoding Boolean             @map("needs_encoding")
  outline       Bytes?

  ride Ride @relation(fields: [rideId], references: [id], onDelete: Cascade)

  @@index([durationClass, departAt])
  @@index([changedXid])
  @@index([needsEncoding, departAt])
  @@map("ride_outlines")
}
