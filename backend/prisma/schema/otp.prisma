enum OtpPurpose {
  phone
  payout_account

  @@map("otp_purpose")
}

/// One code that was sent. The row outlives the code, because the send limits count rows.
model OtpChallenge {
  id           String     @id @default(uuid(7)) @db.Uuid
  userId       String     @map("user_id") @db.Uuid
  purpose      OtpPurpose
  phoneHash    String     @map("phone_hash")
  /// Null once a newer code replaces this one.
  codeHash     String?    @map("code_hash")
  attemptCount Int        @default(0) @map("attempt_count")
  createdAt    DateTime   @map("created_at") @db.Timestamptz(3)
  expiresAt    DateTime   @map("expires_at") @db.Timestamptz(3)
  usedAt       DateTime?  @map("used_at") @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@index([userId, createdAt])
  @@index([phoneHash, createdAt])
  @@index([createdAt])
  @@map("otp_challenges")
}
