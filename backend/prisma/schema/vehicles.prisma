enum FuelType {
  petrol
  diesel
  cng
  ev

  @@map("fuel_type")
}

model Vehicle {
  id           String             @id @default(uuid(7)) @db.Uuid
  ownerId      String             @map("owner_id") @db.Uuid
  make         String
  model        String
  colour       String
  /// In display form: KA 01 AB 1234.
  plate        String
  seatCount    Int                @map("seat_count")
  fuelType     FuelType           @map("fuel_type")
  kmPerLitre   Float              @map("km_per_litre")
  /// The review state of the registration certificate.
  verification VerificationStatus @default(none)
  createdAt    DateTime           @map("created_at") @db.Timestamptz(3)
  /// A removed vehicle is kept for the rides that it has driven.
  removedAt    DateTime?          @map("removed_at") @db.Timestamptz(3)

  owner        User                  @relation(fields: [ownerId], references: [id])
  rides        Ride[]
  series       RideSeries[]
  registration VerificationDocument?

  @@index([ownerId])
  @@index([plate])
  @@map("vehicles")
}
