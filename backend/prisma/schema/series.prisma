model RideSeries {
  id                 String    @id @default(uuid(7)) @db.Uuid
  driverId           String    @map("driver_id") @db.Uuid
  vehicleId          String    @map("vehicle_id") @db.Uuid
  /// ISO weekdays: Monday is 1.
  weekdays           Int[]
  /// HH:mm in Asia/Kolkata.
  departTime         String    @map("depart_time")
  /// YYYY-MM-DD in Asia/Kolkata.
  startDate          String    @map("start_date")
  /// YYYY-MM-DD in Asia/Kolkata, inclusive.
  endDate            String    @map("end_date")
  /// Dates that never get a ride: skipped by the driver, or in conflict with another trip.
  skippedDates       String[]  @default([]) @map("skipped_dates")
  /// [NamedPoint]
  origin             Json
  /// [NamedPoint]
  destination        Json
  /// [NamedPoints]
  via                Json
  seatsOffered       Int       @map("seats_offered")
  pricePerSeatInr    Int       @map("price_per_seat_inr")
  mode               RideMode
  /// [Preferences]
  preferences        Json
  reuseSeats         Boolean   @map("reuse_seats")
  verifiedRidersOnly Boolean   @map("verified_riders_only")
  createdAt          DateTime  @map("created_at") @db.Timestamptz(3)
  /// When the sweep next adds rides. Null once no date is left to add.
  nextTopUpAt        DateTime? @map("next_top_up_at") @db.Timestamptz(3)
  /// When the series was ended ahead of its end date.
  endedAt            DateTime? @map("ended_at") @db.Timestamptz(3)

  driver  User    @relation(fields: [driverId], references: [id])
  vehicle Vehicle @relation(fields: [vehicleId], references: [id])
  rides   Ride[]

  @@index([driverId, endedAt, endDate])
  @@index([nextTopUpAt])
  @@map("ride_series")
}
