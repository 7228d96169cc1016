/// An imported OpenStreetMap extract. Importing again makes a new id, which running servers detect.
model MapRegion {
  id            String   @id @default(uuid(7)) @db.Uuid
  name          String   @unique
  formatVersion Int      @map("format_version")
  roadKm        Float    @map("road_km")
  placeCount    Int      @map("place_count")
  importedAt    DateTime @map("imported_at") @db.Timestamptz(3)

  chunks MapRegionChunk[]

  @@map("map_regions")
}

/// A slice of a region's serialised road network.
model MapRegionChunk {
  regionId String @map("region_id") @db.Uuid
  ordinal  Int
  content  Bytes

  region MapRegion @relation(fields: [regionId], references: [id], onDelete: Cascade)

  @@id([regionId, ordinal])
  @@map("map_region_chunks")
}
