/// Anyone who has a photo's address can load it, so the id is random rather than time-ordered.
model ProfilePhoto {
  id     String @id @default(uuid(4)) @db.Uuid
  userId String @unique @map("user_id") @db.Uuid
  jpeg   Bytes

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@map("profile_photos")
}
