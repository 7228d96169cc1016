enum PlaceKind {
  town
  locality
  junction
  station
  stop
  airport
  office
  landmark
  street

  @@map("place_kind")
}

/// One import of a region's places. Importing again makes a new id, which running servers detect.
model PlaceImport {
  id     String          @id @default(uuid(7)) @db.Uuid
  region String          @unique
  places ImportedPlace[]

  @@map("place_imports")
}

model ImportedPlace {
  importId     String      @map("import_id") @db.Uuid
  import       PlaceImport @relation(fields: [importId], references: [id], onDelete: Cascade)
  ordinal      Int
  kind         PlaceKind
  label        String
  hindiLabel   String?     @map("hindi_label")
  aliases      String[]
  lat          Float
  lng          Float
  population   Int?
  /// False on a flyover, in a tunnel or on an expressway's carriageway.
  canStop      Boolean     @map("can_stop")
  /// The label of the town that offers this place as a boarding point.
  boardingTown String?     @map("boarding_town")

  @@id([importId, ordinal])
  @@map("imported_places")
}
