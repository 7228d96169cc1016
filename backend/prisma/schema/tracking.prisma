/// The latest accepted ping of a ride, and the state of the filter that accepts the next.
model CarPosition {
  rideId         String    @id @map("ride_id") @db.Uuid
  lat            Float
  lng            Float
  /// Progress along the route, on the scale of `Ride.distanceKm`.
  progressKm     Float     @map("progress_km")
  at             DateTime  @db.Timestamptz(3)
  /// The time of the fix by the phone's clock.
  measuredAt     DateTime? @map("measured_at") @db.Timestamptz(3)
  accuracyMetres Float?    @map("accuracy_metres")
  /// [Outlier]
  outlier        Json?
  /// Incremented by each ping and by the ride's end, so that a concurrent ping cannot overwrite them.
  revision       Int       @default(0)
  /// When this row and its pings are deleted. Null until the ride ends.
  purgeAt        DateTime? @map("purge_at") @db.Timestamptz(3)

  ride  Ride           @relation(fields: [rideId], references: [id])
  pings LocationPing[]

  @@index([purgeAt])
  @@map("car_positions")
}

/// An accepted ping.
model LocationPing {
  rideId   String   @map("ride_id") @db.Uuid
  /// The `CarPosition.revision` that this ping produced, which orders the pings of a ride.
  revision Int
  lat      Float
  lng      Float
  at       DateTime @db.Timestamptz(3)

  carPosition CarPosition @relation(fields: [rideId], references: [rideId], onDelete: Cascade)

  @@id([rideId, revision])
  @@map("location_pings")
}
