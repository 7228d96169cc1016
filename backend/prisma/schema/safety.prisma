enum SosStatus {
  open
  handled

  @@map("sos_status")
}

model SosEvent {
  id       String    @id @default(uuid(7)) @db.Uuid
  rideId   String    @map("ride_id") @db.Uuid
  userId   String    @map("user_id") @db.Uuid
  clientId String    @map("client_id") @db.Uuid
  lat      Float?
  lng      Float?
  at       DateTime  @db.Timestamptz(3)
  status   SosStatus @default(open)

  ride Ride @relation(fields: [rideId], references: [id])
  user User @relation(fields: [userId], references: [id])

  @@unique([userId, clientId])
  @@index([status, at])
  @@index([rideId])
  @@map("sos_events")
}
