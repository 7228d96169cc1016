enum SavedSearchKind {
  commute
  alert

  @@map("saved_search_kind")
}

/// A search on a schedule. An alert's schedule has one date, and a commute's has no end.
model SavedSearch {
  id           String          @id @default(uuid(7)) @db.Uuid
  userId       String          @map("user_id") @db.Uuid
  kind         SavedSearchKind
  /// [NamedPoint]
  from         Json
  /// [NamedPoint]
  to           Json
  fromCell     Int             @map("from_cell")
  toCell       Int             @map("to_cell")
  weekdays     Int[]
  /// HH:mm in Asia/Kolkata.
  departTime   String          @map("depart_time")
  startDate    String          @map("start_date")
  endDate      String          @map("end_date")
  toleranceMin Int             @map("tolerance_min")
  seatCount    Int             @map("seat_count")
  /// When an alert can no longer match a ride.
  expiresAt    DateTime?       @map("expires_at") @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id])

  @@index([userId])
  @@index([fromCell, toCell])
  @@index([expiresAt])
  @@map("saved_searches")
}
