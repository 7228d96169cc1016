/// The outcome of a publish request that carried an Idempotency-Key, kept to answer its retries.
model PublishReceipt {
  driverId       String   @map("driver_id") @db.Uuid
  idempotencyKey String   @map("idempotency_key")
  requestHash    String   @map("request_hash")
  seriesId       String?  @map("series_id") @db.Uuid
  rideIds        String[] @map("ride_ids") @db.Uuid
  expiresAt      DateTime @map("expires_at") @db.Timestamptz(3)

  @@id([driverId, idempotencyKey])
  @@index([expiresAt])
  @@map("publish_receipts")
}
