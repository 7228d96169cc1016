enum BookingStatus {
  created
  requested
  confirmed
  declined
  picked_up
  dropped
  cancelled
  no_show

  @@map("booking_status")
}

enum BookingEndReason {
  payment_failed
  payment_expired
  request_declined
  request_expired
  request_withdrawn
  rider_cancelled
  ride_cancelled
  support_cancelled

  @@map("booking_end_reason")
}

enum SeatLockStatus {
  active
  /// A booking was made from the lock.
  spent
  /// Given up or replaced by its rider, or closed with its ride.
  released
  /// Ran out unpaid, with or without a booking.
  expired

  @@map("seat_lock_status")
}

model SeatLock {
  id        String         @id @default(uuid(7)) @db.Uuid
  rideId    String         @map("ride_id") @db.Uuid
  riderId   String         @map("rider_id") @db.Uuid
  seatNos   Int[]          @map("seat_nos")
  /// [Segment]
  segment   Json
  status    SeatLockStatus @default(active)
  createdAt DateTime       @map("created_at") @db.Timestamptz(3)
  expiresAt DateTime       @map("expires_at") @db.Timestamptz(3)

  ride    Ride        @relation(fields: [rideId], references: [id])
  rider   User        @relation(fields: [riderId], references: [id])
  claims  SeatClaim[]
  booking Booking?

  @@index([riderId, status])
  @@index([rideId, riderId])
  @@map("seat_locks")
}

/// One seat held over [fromMetres, toMetres) by a lock, and then by the booking made from it.
/// An exclusion constraint in the migrations forbids overlapping claims on a seat.
model SeatClaim {
  lockId     String    @map("lock_id") @db.Uuid
  seatNo     Int       @map("seat_no")
  rideId     String    @map("ride_id") @db.Uuid
  riderId    String    @map("rider_id") @db.Uuid
  fromMetres Int       @map("from_metres")
  toMetres   Int       @map("to_metres")
  /// The claim no longer counts from this time, even before it is deleted. Null once confirmed.
  expiresAt  DateTime? @map("expires_at") @db.Timestamptz(3)

  lock  SeatLock @relation(fields: [lockId], references: [id], onDelete: Cascade)
  ride  Ride     @relation(fields: [rideId], references: [id])
  rider User     @relation(fields: [riderId], references: [id])

  @@id([lockId, seatNo])
  @@index([rideId])
  @@index([expiresAt])
  @@map("seat_claims")
}

model Booking {
  id                  String            @id @default(uuid(7)) @db.Uuid
  lockId              String            @unique @map("lock_id") @db.Uuid
  rideId              String            @map("ride_id") @db.Uuid
  riderId             String            @map("rider_id") @db.Uuid
  /// The ride's driver, copied so that their requests can be listed from one index.
  driverId            String            @map("driver_id") @db.Uuid
  seatNos             Int[]             @map("seat_nos")
  /// [NamedPoint]
  pickup              Json
  /// [NamedPoint]
  drop                Json
  pickupAt            DateTime          @map("pickup_at") @db.Timestamptz(3)
  dropAt              DateTime          @map("drop_at") @db.Timestamptz(3)
  pickupKm            Float             @map("pickup_km")
  dropKm              Float             @map("drop_km")
  segmentKm           Float             @map("segment_km")
  farePerSeatInr      Int               @map("fare_per_seat_inr")
  amountInr           Int               @map("amount_inr")
  /// This and the next two are running totals of the booking's ledger entries.
  paidInr             Int               @default(0) @map("paid_inr")
  refundedInr         Int               @default(0) @map("refunded_inr")
  earnedInr           Int               @default(0) @map("earned_inr")
  status              BookingStatus
  /// The payment deadline while `created`, and the driver's deadline while `requested`.
  expiresAt           DateTime?         @map("expires_at") @db.Timestamptz(3)
  endReason           BookingEndReason? @map("end_reason")
  declineReason       String?           @map("decline_reason")
  boardingCode        String?           @map("boarding_code")
  wrongCodeCount      Int               @default(0) @map("wrong_code_count")
  pickedUpWithoutCode Boolean           @default(false) @map("picked_up_without_code")
  co2SavedKg          Float             @default(0) @map("co2_saved_kg")
  fuelSavedLitres     Float             @default(0) @map("fuel_saved_litres")
  createdAt           DateTime          @map("created_at") @db.Timestamptz(3)
  acceptedAt          DateTime?         @map("accepted_at") @db.Timestamptz(3)
  confirmedAt         DateTime?         @map("confirmed_at") @db.Timestamptz(3)
  /// When a ping first put the car within `PICKUP_RADIUS_KM` of the pickup.
  carArrivedAt        DateTime?         @map("car_arrived_at") @db.Timestamptz(3)
  pickedUpAt          DateTime?         @map("picked_up_at") @db.Timestamptz(3)
  /// When the booking reached a final status.
  endedAt             DateTime?         @map("ended_at") @db.Timestamptz(3)

  lock          SeatLock       @relation(fields: [lockId], references: [id])
  ride          Ride           @relation(fields: [rideId], references: [id])
  rider         User           @relation(fields: [riderId], references: [id])
  payment       Payment?
  ledgerEntries LedgerEntry[]
  unpaidEarning UnpaidEarning?
  dispute       ReviewCase?

  @@index([rideId])
  @@index([riderId, status, pickupAt])
  @@index([driverId, status, expiresAt, id])
  @@map("bookings")
}

model Strike {
  rideId   String   @id @map("ride_id") @db.Uuid
  driverId String   @map("driver_id") @db.Uuid
  at       DateTime @db.Timestamptz(3)

  ride   Ride @relation(fields: [rideId], references: [id])
  driver User @relation(fields: [driverId], references: [id])

  @@index([driverId, at])
  @@map("strikes")
}
