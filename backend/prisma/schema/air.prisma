model AirReading {
  station    String
  measuredAt DateTime @map("measured_at") @db.Timestamptz(3)
  lat        Float
  lng        Float
  aqi        Int
  importedAt DateTime @map("imported_at") @db.Timestamptz(3)

  @@id([measuredAt, station])
  @@map("air_readings")
}
