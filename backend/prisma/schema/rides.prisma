enum RideMode {
  instant
  approval

  @@map("ride_mode")
}

enum RideStatus {
  scheduled
  started
  completed
  cancelled

  @@map("ride_status")
}

enum RouteSource {
  streets
  corridors
  direct

  @@map("route_source")
}

model Ride {
  id                 String      @id @default(uuid(7)) @db.Uuid
  seriesId           String?     @map("series_id") @db.Uuid
  /// The Indian calendar date, as YYYY-MM-DD, that this ride fills in its series.
  seriesDate         String?     @map("series_date")
  driverId           String      @map("driver_id") @db.Uuid
  vehicleId          String      @map("vehicle_id") @db.Uuid
  /// [NamedPoint]
  origin             Json
  /// [NamedPoint]
  destination        Json
  /// [NamedPoints]
  via                Json
  polyline           String
  /// Driving time from departure to each vertex of the polyline.
  vertexSeconds      Int[]       @map("vertex_seconds")
  routeSource        RouteSource @map("route_source")
  distanceKm         Float       @map("distance_km")
  departAt           DateTime    @map("depart_at") @db.Timestamptz(3)
  arriveAt           DateTime    @map("arrive_at") @db.Timestamptz(3)
  seatsOffered       Int         @map("seats_offered")
  pricePerSeatInr    Int         @map("price_per_seat_inr")
  mode               RideMode
  /// [Preferences]
  preferences        Json
  reuseSeats         Boolean     @default(false) @map("reuse_seats")
  verifiedRidersOnly Boolean     @default(false) @map("verified_riders_only")
  status             RideStatus  @default(scheduled)
  createdAt          DateTime    @map("created_at") @db.Timestamptz(3)
  /// When the driver last edited this ride alone. Edits to its series no longer change it.
  editedAt           DateTime?   @map("edited_at") @db.Timestamptz(3)
  startedAt          DateTime?   @map("started_at") @db.Timestamptz(3)
  /// When the ride was completed or cancelled.
  endedAt            DateTime?   @map("ended_at") @db.Timestamptz(3)

  series      RideSeries?  @relation(fields: [seriesId], references: [id])
  driver      User         @relation(fields: [driverId], references: [id])
  vehicle     Vehicle      @relation(fields: [vehicleId], references: [id])
  seatLocks   SeatLock[]
  seatClaims  SeatClaim[]
  bookings    Booking[]
  strike      Strike?
  carPosition CarPosition?
  outline     RideOutline?
  reviewCases ReviewCase[]
  sosEvents   SosEvent[]
  tripLinks   TripLink[]
  chatThread  ChatThread?
  ratings     Rating[]

  @@unique([seriesId, seriesDate])
  @@index([driverId, status, departAt, id])
  @@index([status, departAt])
  @@map("rides")
}
