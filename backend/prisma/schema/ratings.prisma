/// The purge of its author clears `rideId`, `fromId` and `comment`, and leaves the stars.
model Rating {
  id      String   @id @default(uuid(7)) @db.Uuid
  rideId  String?  @map("ride_id") @db.Uuid
  fromId  String?  @map("from_id") @db.Uuid
  toId    String   @map("to_id") @db.Uuid
  stars   Int      @db.SmallInt
  comment String?
  at      DateTime @db.Timestamptz(3)

  ride Ride? @relation(fields: [rideId], references: [id])
  from User? @relation("ratingAuthor", fields: [fromId], references: [id])
  to   User  @relation("ratingSubject", fields: [toId], references: [id])

  @@unique([fromId, rideId, toId])
  @@index([toId, at, id])
  @@index([toId, stars])
  @@index([rideId])
  @@map("ratings")
}

/// The user has been asked to rate this ride, and is not asked again on any device.
model RatingPrompt {
  userId String @map("user_id") @db.Uuid
  rideId String @map("ride_id") @db.Uuid

  @@id([userId, rideId])
  @@map("rating_prompts")
}
