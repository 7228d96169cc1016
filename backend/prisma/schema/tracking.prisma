/// The latest accepted ping of a ride.
model CarPosition {
  rideId     String   @id @map("ride_id") @db.Uuid
  lat        Float
  lng        Float
  /// Progress along the route, on the scale of `Ride.distanceKm`.
  progressKm Float    @map("progress_km")
  at         DateTime @db.Timestamptz(3)

  ride Ride @relation(fields: [rideId], references: [id])

  @@map("car_positions")
}
