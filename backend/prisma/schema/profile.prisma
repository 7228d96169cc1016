/// Anyone who has a photo's address can load it, so the id is random rather than time-ordered.
model ProfilePhoto {
  id     String @id @default(uuid(4)) @db.Uuid
  userId String @unique @map("user_id") @db.Uuid
  jpeg   Bytes

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@map("profile_photos")
}

/// A user's running totals, in both roles, for the trips that began in one month.
model EcoMonth {
  userId          String @map("user_id") @db.Uuid
  /// YYYY-MM in Asia/Kolkata.
  month           String
  tripCount       Int    @map("trip_count")
  co2SavedKg      Float  @map("co2_saved_kg")
  fuelSavedLitres Float  @map("fuel_saved_litres")

  user User @relation(fields: [userId], references: [id])

  @@id([userId, month])
  @@map("eco_months")
}
