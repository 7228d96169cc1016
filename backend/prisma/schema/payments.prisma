enum PaymentStatus {
  created
  authorized
  paid
  /// In whole or in part.
  refunded
  released
  failed

  @@map("payment_status")
}

/// A booking's order at the gateway, as last seen there.
model Payment {
  id              String        @id @default(uuid(7)) @db.Uuid
  bookingId       String        @unique @map("booking_id") @db.Uuid
  providerOrderId String?       @map("provider_order_id")
  checkoutUrl     String?       @map("checkout_url")
  amountInr       Int           @map("amount_inr")
  status          PaymentStatus @default(created)
  /// When to call the gateway next, by PostgreSQL's clock. Null while it agrees with the booking.
  reconcileAt     DateTime?     @map("reconcile_at") @db.Timestamptz(6)
  /// Attempts at reconciliation since the booking last changed.
  attemptCount    Int           @default(0) @map("attempt_count")
  /// Incremented by each change to the booking, so that an attempt in flight cannot hide one.
  revision        Int           @default(0)

  booking Booking @relation(fields: [bookingId], references: [id])

  @@index([reconcileAt])
  @@map("payments")
}

enum LedgerEntryKind {
  payment
  refund
  earning
  payout

  @@map("ledger_entry_kind")
}

enum LedgerEntryReason {
  seat_booked
  trip_completed
  early_cancellation
  late_cancellation
  no_show
  ride_cancelled
  late_payment
  support_cancelled
  dispute
  weekly_payout
  account_deletion

  @@map("ledger_entry_reason")
}

/// Append-only: a trigger in the migrations refuses UPDATE, DELETE and TRUNCATE.
model LedgerEntry {
  id        String            @id @default(uuid(7)) @db.Uuid
  serialNo  BigInt            @default(autoincrement()) @map("serial_no")
  userId    String            @map("user_id") @db.Uuid
  kind      LedgerEntryKind
  reason    LedgerEntryReason
  /// Positive, except for an earning that is taken back.
  amountInr Int               @map("amount_inr")
  bookingId String?           @map("booking_id") @db.Uuid
  payoutId  String?           @unique @map("payout_id") @db.Uuid
  at        DateTime          @db.Timestamptz(3)

  user    User     @relation(fields: [userId], references: [id])
  booking Booking? @relation(fields: [bookingId], references: [id], onDelete: Restrict)
  payout  Payout?  @relation(fields: [payoutId], references: [id], onDelete: Restrict)

  @@index([userId, at, id])
  @@index([userId, kind, at, id])
  @@index([bookingId])
  @@map("ledger_entries")
}
