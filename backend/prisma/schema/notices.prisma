/// A trigger in the migrations skips the insert of a notice to a purged user.
model Notice {
  id        String    @id @default(uuid(7)) @db.Uuid
  userId    String    @map("user_id") @db.Uuid
  /// [NoticeKind]
  kind      String
  /// The user whose action caused the notice.
  actorId   String?   @map("actor_id") @db.Uuid
  rideId    String?   @map("ride_id") @db.Uuid
  bookingId String?   @map("booking_id") @db.Uuid
  /// [NoticeDetails]
  details   Json
  at        DateTime  @db.Timestamptz(3)
  readAt    DateTime? @map("read_at") @db.Timestamptz(3)
  /// When an urgent notice goes by SMS. Cleared once it is read or sent.
  smsDueAt  DateTime? @map("sms_due_at") @db.Timestamptz(3)

  user  User  @relation("recipient", fields: [userId], references: [id])
  actor User? @relation("actor", fields: [actorId], references: [id])

  @@index([userId, at, id])
  @@index([userId, readAt])
  @@index([actorId])
  @@index([smsDueAt])
  @@map("notices")
}
