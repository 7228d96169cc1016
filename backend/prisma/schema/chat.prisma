/// The counter that numbers a ride's messages. Its row lock makes them commit in that order.
model ChatThread {
  rideId       String @id @map("ride_id") @db.Uuid
  lastSequence Int    @map("last_sequence")

  ride        Ride             @relation(fields: [rideId], references: [id], onDelete: Cascade)
  messages    Message[]
  readMarkers ChatReadMarker[]

  @@map("chat_threads")
}

model Message {
  id       String   @id @db.Uuid
  rideId   String   @map("ride_id") @db.Uuid
  sequence Int
  senderId String   @map("sender_id") @db.Uuid
  clientId String   @map("client_id") @db.Uuid
  text     String
  sentAt   DateTime @map("sent_at") @db.Timestamptz(3)

  thread ChatThread @relation(fields: [rideId], references: [rideId], onDelete: Cascade)
  sender User       @relation(fields: [senderId], references: [id])

  @@unique([rideId, sequence])
  @@unique([senderId, rideId, clientId])
  @@map("messages")
}

/// The last message of a thread that a user has read.
model ChatReadMarker {
  rideId   String @map("ride_id") @db.Uuid
  userId   String @map("user_id") @db.Uuid
  sequence Int

  thread ChatThread @relation(fields: [rideId], references: [rideId], onDelete: Cascade)

  @@id([rideId, userId])
  @@index([userId])
  @@map("chat_read_markers")
}
