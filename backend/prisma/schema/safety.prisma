enum SosStatus {
  open
  handled

  @@map("sos_status")
}

enum SosPositionSource {
  sender
  car

  @@map("sos_position_source")
}

/// An incident. A user has at most one that is open on a ride.
model SosEvent {
  id               String             @id @default(uuid(7)) @db.Uuid
  rideId           String             @map("ride_id") @db.Uuid
  userId           String             @map("user_id") @db.Uuid
  /// This and the next three are all set or all null.
  lat              Float?
  lng              Float?
  positionAt       DateTime?          @map("position_at") @db.Timestamptz(3)
  positionSource   SosPositionSource? @map("position_source")
  at               DateTime           @db.Timestamptz(3)
  lastPressedAt    DateTime           @map("last_pressed_at") @db.Timestamptz(3)
  status           SosStatus          @default(open)
  /// The latest alert to the emergency contact.
  contactSmsId     String?            @map("contact_sms_id") @db.Uuid
  /// Cleared when the contact is told that the sender is safe.
  contactAlertedAt DateTime?          @map("contact_alerted_at") @db.Timestamptz(3)
  /// Cleared by another press.
  safeAt           DateTime?          @map("safe_at") @db.Timestamptz(3)
  safeSmsCount     Int                @default(0) @map("safe_sms_count")
  /// When the on-call number gets an SMS. Cleared once it is queued or the incident is taken.
  escalateAt       DateTime?          @map("escalate_at") @db.Timestamptz(3)
  takenById        String?            @map("taken_by_id") @db.Uuid
  takenAt          DateTime?          @map("taken_at") @db.Timestamptz(3)
  closedAt         DateTime?          @map("closed_at") @db.Timestamptz(3)
  note             String?

  ride    Ride       @relation(fields: [rideId], references: [id])
  user    User       @relation("sender", fields: [userId], references: [id])
  takenBy User?      @relation("responder", fields: [takenById], references: [id])
  presses SosPress[]
  link    TripLink?

  @@index([status, at, id])
  @@index([rideId])
  @@index([userId, lastPressedAt, id])
  @@index([escalateAt])
  @@map("sos_events")
}

/// One hold of the button. A repeated `clientId` finds its incident here.
model SosPress {
  userId   String @map("user_id") @db.Uuid
  clientId String @map("client_id") @db.Uuid
  eventId  String @map("event_id") @db.Uuid

  event SosEvent @relation(fields: [eventId], references: [id], onDelete: Cascade)

  @@id([userId, clientId])
  @@index([eventId])
  @@map("sos_presses")
}
