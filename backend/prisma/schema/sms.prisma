/// The SMS outbox. A row commits with the change that causes it, and a job sends it.
model SmsMessage {
  id              String    @id @default(uuid(7)) @db.Uuid
  /// The user whose personal data the message holds.
  userId          String    @map("user_id") @db.Uuid
  /// Another user whom the text names or quotes.
  mentionedUserId String?   @map("mentioned_user_id") @db.Uuid
  to              String
  /// Cleared once sent or expired, since it may hold an OTP or a trip link.
  text            String?
  createdAt       DateTime  @map("created_at") @db.Timestamptz(3)
  /// Cleared with `text`, so that the sweep reads only pending messages.
  expiresAt       DateTime? @map("expires_at") @db.Timestamptz(3)
  sentAt          DateTime? @map("sent_at") @db.Timestamptz(3)

  @@index([expiresAt])
  @@index([userId])
  @@index([mentionedUserId])
  @@map("sms_messages")
}
