model BankAccount {
  userId           String   @id @map("user_id") @db.Uuid
  /// The holder's name, the account number and the IFSC.
  encryptedDetails Bytes    @map("encrypted_details")
  bankName         String   @map("bank_name")
  lastDigits       String   @map("last_digits")
  updatedAt        DateTime @map("updated_at") @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id])

  @@map("bank_accounts")
}

/// What a driver is still owed for one booking. Its payout deletes the row.
model UnpaidEarning {
  bookingId   String    @id @map("booking_id") @db.Uuid
  driverId    String    @map("driver_id") @db.Uuid
  /// Negative if the earning was taken back after its payout. The next payout deducts it.
  amountInr   Int       @map("amount_inr")
  /// The next weekly payout that considers the row. Null until the ride ends.
  payoutAt    DateTime? @map("payout_at") @db.Timestamptz(3)
  /// A copy of the ride's `endedAt`, so that the wallet's totals read no booking or ride.
  rideEndedAt DateTime? @map("ride_ended_at") @db.Timestamptz(3)

  booking Booking @relation(fields: [bookingId], references: [id])

  @@index([driverId])
  @@index([payoutAt])
  @@map("unpaid_earnings")
}

model Payout {
  id               String    @id @default(uuid(7)) @db.Uuid
  userId           String    @map("user_id") @db.Uuid
  amountInr        Int       @map("amount_inr")
  /// The bank account when the payout was made, so that every retry names the same one. Cleared once sent.
  encryptedDetails Bytes?    @map("encrypted_details")
  bankName         String    @map("bank_name")
  lastDigits       String    @map("last_digits")
  createdAt        DateTime  @map("created_at") @db.Timestamptz(3)
  sentAt           DateTime? @map("sent_at") @db.Timestamptz(3)

  user        User         @relation(fields: [userId], references: [id])
  ledgerEntry LedgerEntry?

  @@index([sentAt])
  @@map("payouts")
}
