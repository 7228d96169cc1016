model RideSeries {
  id         String   @id @default(uuid(7)) @db.Uuid
  driverId   String   @map("driver_id") @db.Uuid
  vehicleId  String   @map("vehicle_id") @db.Uuid
  /// ISO weekdays: Monday is 1.
  weekdays   Int[]
  /// HH:mm in Asia/Kolkata.
  departTime String   @map("depart_time")
  /// YYYY-MM-DD in Asia/Kolkata.
  startDate  String   @map("start_date")
  /// YYYY-MM-DD in Asia/Kolkata, inclusive.
  endDate    String   @map("end_date")
  createdAt  DateTime @map("created_at") @db.Timestamptz(3)

  driver  User    @relation(fields: [driverId], references: [id])
  vehicle Vehicle @relation(fields: [vehicleId], references: [id])
  rides   Ride[]

  @@index([driverId])
  @@map("ride_series")
}
