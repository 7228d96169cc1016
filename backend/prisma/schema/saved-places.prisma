/// In the order of a user's list.
enum SavedPlaceKind {
  home
  work
  other

  @@map("saved_place_kind")
}

model SavedPlace {
  id     String         @id @default(uuid(7)) @db.Uuid
  userId String         @map("user_id") @db.Uuid
  kind   SavedPlaceKind
  /// Null for home and work.
  name   String?
  /// [NamedPoint]
  point  Json

  user User @relation(fields: [userId], references: [id])

  @@index([userId])
  @@map("saved_places")
}
